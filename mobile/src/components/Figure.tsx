import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import type { TextTone } from '@/theme/colors';

interface Props {
  label: string;
  value: string;
  note?: string;
  noteTone?: TextTone;
}

/** Two share a line of a `Cluster`. A figure too long for half the line takes a whole one. */
export function Figure({ label, value, note, noteTone = 'third' }: Props) {
  return (
    <View accessible style={styles.figure}>
      <Text variant="overline" tone="third">
        {label}
      </Text>
      <Text variant="figure">{value}</Text>
      {note ? (
        <Text variant="caption" tone={noteTone}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: '48%' },
});
