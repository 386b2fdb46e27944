import { fireEvent, screen } from '@testing-library/react-native';
import type { CalendarDate } from '@vanround/domain';
import { TextInput } from 'react-native';

import type { DatePickerProps } from '@/devices/types';

const TEST_ID = 'date-picker';

export function DatePicker({ value, minimum, maximum, onPick }: DatePickerProps) {
  function pick(date: CalendarDate) {
    if (minimum && date < minimum) throw new Error(`The picker offers no date before ${minimum}`);
    if (maximum && date > maximum) throw new Error(`The picker offers no date after ${maximum}`);
    onPick(date);
  }

  return <TextInput testID={TEST_ID} value={value} onChangeText={pick} />;
}

export async function pickDate(date: CalendarDate): Promise<void> {
  // The system's picker stands above everything, wherever in the tree it is mounted.
  fireEvent.changeText(await screen.findByTestId(TEST_ID, { includeHiddenElements: true }), date);
}
