import { plusDays, toLocalDate, weekOf, type CalendarDate } from '@vanround/domain';
import { View } from 'react-native';

import { SwipeArea } from '@/components/SwipeArea';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import type { TextTone } from '@/theme/colors';
import { makeStyles } from '@/theme/makeStyles';
import { radius, spacing } from '@/theme/metrics';

/** Seven days share the width, so their text can't grow as far as other text does. */
const MAX_DAY_SCALE = 1.3;

interface Props {
  day: CalendarDate;
  /** The days that still have open tasks. */
  busyDays?: readonly CalendarDate[];
  /** Later days can't be tapped. */
  lastDay?: CalendarDate;
  onShowDay: (day: CalendarDate) => void;
}

export function WeekStrip({ day, busyDays = [], lastDay, onShowDay }: Props) {
  const styles = useStyles();

  return (
    <SwipeArea onSwipe={(direction) => onShowDay(plusDays(day, 7 * direction))}>
      <View style={styles.week}>
        {weekOf(day).map((date) => (
          <DayButton
            key={date}
            date={date}
            isSelected={date === day}
            isBusy={busyDays.includes(date)}
            disabled={lastDay !== undefined && date > lastDay}
            onPress={() => onShowDay(date)}
          />
        ))}
      </View>
    </SwipeArea>
  );
}

interface DayButtonProps {
  date: CalendarDate;
  isSelected: boolean;
  isBusy: boolean;
  disabled: boolean;
  onPress: () => void;
}

function dayTones(isSelected: boolean, isToday: boolean): { name: TextTone; number: TextTone } {
  if (isSelected) return { name: 'highlight', number: 'highlight' };
  if (isToday) return { name: 'gold', number: 'gold' };
  return { name: 'onBandMuted', number: 'onBand' };
}

function DayButton({ date, isSelected, isBusy, disabled, onPress }: DayButtonProps) {
  const styles = useStyles();
  const format = useFormat();
  const isToday = date === useToday();
  const tones = dayTones(isSelected, isToday);
  const spoken = [format.longDay(date), isToday && 'today', isBusy && 'has open tasks'];

  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selected]}
    >
      <Text
        variant="label"
        tone={tones.name}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_DAY_SCALE}
      >
        {format.shortWeekday(date)}
      </Text>
      <Text variant="cardTitle" tone={tones.number} maxFontSizeMultiplier={MAX_DAY_SCALE}>
        {toLocalDate(date).getDate()}
      </Text>
      <View style={[styles.dot, isBusy && styles.busyDot]} />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  week: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', paddingVertical: 6, borderRadius: radius.control },
  selected: { backgroundColor: colors.text.onBand },
  dot: { width: spacing.xs, height: spacing.xs, marginTop: 1, borderRadius: radius.round },
  busyDot: { backgroundColor: colors.text.gold },
}));
