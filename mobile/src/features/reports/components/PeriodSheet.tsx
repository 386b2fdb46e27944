import type { Period } from '@vanround/domain';
import { useState } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { ChoiceChips } from '@/components/ChoiceChips';
import { PickerField } from '@/components/PickerField';
import { useDevices } from '@/hooks/useDevices';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';

import { firstReportableDay, usualPeriods, withEnd } from '../periods';

const ENDS = [
  { end: 'from', label: 'From' },
  { end: 'to', label: 'To' },
] as const;

interface Props {
  period: Period;
  onChange: (period: Period) => void;
  onClose: () => void;
}

export function PeriodSheet({ period, onChange, onClose }: Props) {
  const { DatePicker } = useDevices();
  const format = useFormat();
  const today = useToday();
  const [picking, setPicking] = useState<keyof Period | null>(null);
  const usual = usualPeriods(today);
  const chosen = usual.find(({ value }) => value.from === period.from && value.to === period.to);

  return (
    <>
      <BottomSheet
        title="Which days?"
        onClose={onClose}
        footer={<Button label="Done" onPress={onClose} />}
      >
        <ChoiceChips options={usual} value={chosen?.value ?? null} onChange={onChange} />
        {ENDS.map(({ end, label }) => (
          <PickerField
            key={end}
            label={label}
            icon="calendar"
            value={format.longDay(period[end])}
            placeholder="Pick a date"
            onPress={() => setPicking(end)}
          />
        ))}
      </BottomSheet>
      {picking && (
        <DatePicker
          value={period[picking]}
          minimum={firstReportableDay(today)}
          maximum={today}
          onPick={(date) => {
            setPicking(null);
            onChange(withEnd(period, picking, date));
          }}
          onCancel={() => setPicking(null)}
        />
      )}
    </>
  );
}
