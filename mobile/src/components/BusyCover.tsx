import { StyleSheet, View } from 'react-native';

import { Overlay } from '@/components/Overlay';

function stayOpen() {}

/** Keeps every touch, and Android's Back, from the screen that it is rendered after. */
export function BusyCover({ label }: { label: string }) {
  return (
    <Overlay onClose={stayOpen}>
      <View accessible aria-busy aria-label={label} style={StyleSheet.absoluteFill} />
    </Overlay>
  );
}
