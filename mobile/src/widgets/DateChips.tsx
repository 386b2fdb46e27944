import type { CalendarDate } from '@vanround/domain';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { ChoiceChips } from '@/components/ChoiceChips';
import { useDevices } from '@/hooks/useDevices';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';

const NONE = 'none';
const PICKED = 'picked';

interface Props {
  label: string;
  /** The likely dates, each one tap away. */
  shortcuts: readonly { value: CalendarDate; label: string }[];
  value: CalendarDate | null;
  minimum?: CalendarDate;
  onChange: (date: CalendarDate) => void;
  /** Makes the date optional, with a "None" chip. */
  onClear?: () => void;
}

export function DateChips({ label, shortcuts, value, minimum, onChange, onClear }: Props) {
  const { DatePicker } = useDevices();
  const format = useFormat();
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);
  const picked = shortcuts.some((shortcut) => shortcut.value === value) ? null : value;

  function choose(choice: string) {
    Keyboard.dismiss();
    if (choice === PICKED) setIsPicking(true);
    else if (choice === NONE) onClear?.();
    else onChange(choice);
  }

  return (
    <>
      <ChoiceChips
        label={label}
        options={[
          ...(onClear ? [{ value: NONE, label: 'None' }] : []),
          ...shortcuts,
          {
            value: PICKED,
            label: picked ? format.shortDay(picked) : 'Pick a date',
            icon: 'calendar',
          },
        ]}
        value={picked ? PICKED : (value ?? NONE)}
        onChange={choose}
      />
      {isPicking && (
        <DatePicker
          value={value ?? today}
          minimum={minimum}
          onPick={(date) => {
            setIsPicking(false);
            onChange(date);
          }}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
