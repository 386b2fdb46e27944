import { fromLocalDate, toLocalDate, weekOf, type CalendarDate } from '@vanround/domain';
import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState } from 'react';
import { Modal, View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { DatePickerProps } from '@/devices/types';
import { useFormat } from '@/hooks/useFormat';
import { makeStyles } from '@/theme/makeStyles';
import { radius, TOUCH_SIZE } from '@/theme/metrics';

const MOST_WEEKS_IN_A_MONTH = 6;

/** The system date picker has no web build, so the preview draws a month of its own. */
export function BrowserDatePicker({ value, minimum, maximum, onPick, onCancel }: DatePickerProps) {
  const styles = useStyles();
  const format = useFormat();
  const [month, setMonth] = useState(startOfMonth(toLocalDate(value)));

  function renderDay(date: CalendarDate) {
    const day = toLocalDate(date);
    if (!isSameMonth(day, month)) return <View key={date} style={styles.day} />;
    return (
      <Touchable
        key={date}
        aria-label={format.longDay(date)}
        disabled={
          (minimum !== undefined && date < minimum) || (maximum !== undefined && date > maximum)
        }
        onPress={() => onPick(date)}
        style={[styles.day, date === value && styles.chosen]}
      >
        <Text variant="rowTitle" tone={date === value ? 'onAction' : 'main'}>
          {day.getDate()}
        </Text>
      </Touchable>
    );
  }

  return (
    <Modal transparent onRequestClose={onCancel}>
      <BottomSheet
        title="Pick a date"
        onClose={onCancel}
        footer={<Button label="Cancel" variant="secondary" onPress={onCancel} />}
      >
        <View style={styles.row}>
          <IconButton
            icon="chevron-left"
            label="Previous month"
            onPress={() => setMonth(addMonths(month, -1))}
          />
          <Text variant="cardTitle" align="center" style={styles.column}>
            {format.monthAndYear(fromLocalDate(month))}
          </Text>
          <IconButton
            icon="chevron-right"
            label="Next month"
            onPress={() => setMonth(addMonths(month, 1))}
          />
        </View>
        <View style={styles.row}>
          {weekOf(value).map((date) => (
            <Text key={date} variant="label" tone="third" align="center" style={styles.column}>
              {format.shortWeekday(date)}
            </Text>
          ))}
        </View>
        <View style={styles.weeks}>
          {mondaysOf(month).map((monday) => (
            <View key={monday} style={styles.row}>
              {weekOf(monday).map(renderDay)}
            </View>
          ))}
        </View>
      </BottomSheet>
    </Modal>
  );
}

function mondaysOf(month: Date): CalendarDate[] {
  const days = { start: month, end: endOfMonth(month) };
  return eachWeekOfInterval(days, { weekStartsOn: 1 }).map(fromLocalDate);
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
  weeks: { height: MOST_WEEKS_IN_A_MONTH * TOUCH_SIZE },
  day: { flex: 1, height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  chosen: { borderRadius: radius.smallCard, backgroundColor: colors.action },
}));
