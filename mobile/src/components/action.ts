/** Something that a banner, toast, row or state view offers to do. */
export interface Action {
  label: string;
  onPress: () => void;
}
