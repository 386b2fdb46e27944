import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fromLocalDate, toLocalDate } from '@vanround/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { Modal, Platform, Pressable, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { makeStyles } from '@/theme/makeStyles';
import { radius, spacing, TOUCH_SIZE } from '@/theme/metrics';
import { MAX_TEXT_SCALE, typography } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

import type { DatePickerProps } from './types';

export const DatePicker = Platform.OS === 'android' ? AndroidDialog : IosSheet;

/** The library's component would reset the rep's choice whenever the screen behind it redraws. */
function AndroidDialog({ value, minimum, maximum, onPick, onCancel }: DatePickerProps) {
  const pick = useEffectEvent(onPick);
  const cancel = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalDate(value),
      minimumDate: minimum ? toLocalDate(minimum) : undefined,
      maximumDate: maximum ? toLocalDate(maximum) : undefined,
      onValueChange: (_event, date) => pick(fromLocalDate(date)),
      onDismiss: () => cancel(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [value, minimum, maximum]);

  return null;
}

/** The iOS calendar is a bare view that also reports turns of its month wheel, so it needs Done. */
function IosSheet({ value, minimum, maximum, onPick, onCancel }: DatePickerProps) {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [chosen, setChosen] = useState(value);

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.scrim} onAccessibilityEscape={onCancel}>
        <Pressable accessible={false} onPress={onCancel} style={styles.outside} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.buttons}>
            <TextButton label="Cancel" onPress={onCancel} />
            <TextButton label="Done" onPress={() => onPick(chosen)} />
          </View>
          <DateTimePicker
            mode="date"
            display="inline"
            value={toLocalDate(chosen)}
            minimumDate={minimum ? toLocalDate(minimum) : undefined}
            maximumDate={maximum ? toLocalDate(maximum) : undefined}
            accentColor={colors.action}
            onValueChange={(_event, date) => setChosen(fromLocalDate(date))}
            style={styles.calendar}
          />
        </View>
      </View>
    </Modal>
  );
}

function TextButton({ label, onPress }: { label: string; onPress: () => void }) {
  const styles = useStyles();

  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flex: 1 },
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  buttons: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: spacing.sm },
  button: { minHeight: TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.xl },
  pressed: { opacity: 0.6 },
  label: { ...typography.cardTitle, color: colors.text.action },
  calendar: { alignSelf: 'center' },
}));
