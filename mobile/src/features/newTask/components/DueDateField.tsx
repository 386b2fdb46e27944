import { nextRouteDate, plusDays, type CalendarDate } from '@vanround/domain';

import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { DateChips } from '@/widgets/DateChips';

interface Props {
  value: CalendarDate;
  routeDay?: number | null;
  onChange: (date: CalendarDate) => void;
}

export function DueDateField({ value, routeDay, onChange }: Props) {
  const today = useToday();
  const format = useFormat();
  const tomorrow = plusDays(today, 1);
  const routeDate = routeDay ? nextRouteDate(today, routeDay) : null;

  const shortcuts = [
    { value: today, label: 'Today' },
    { value: tomorrow, label: 'Tomorrow' },
  ];
  if (routeDate && routeDate !== tomorrow) {
    shortcuts.push({ value: routeDate, label: `Next route day, ${format.dayAndMonth(routeDate)}` });
  }

  return (
    <DateChips
      label="Due"
      shortcuts={shortcuts}
      value={value}
      minimum={today}
      onChange={onChange}
    />
  );
}
