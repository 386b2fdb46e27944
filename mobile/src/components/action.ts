/** Something that a banner, menu, row or state view offers to do. */
export interface Action {
  label: string;
  onPress: () => void;
}
