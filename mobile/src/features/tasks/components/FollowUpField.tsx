import { followUpDates, type CalendarDate } from '@vanround/domain';

import { Banner } from '@/components/Banner';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { DateChips } from '@/widgets/DateChips';

import type { Visit } from '../useVisit';

interface Props {
  visit: Visit;
  value: CalendarDate | null;
  onChange: (date: CalendarDate | null) => void;
}

export function FollowUpField({ visit: { task, followUps }, value, onChange }: Props) {
  const today = useToday();
  const format = useFormat();

  // A task that was reopened may still have its follow-up, and needs no second.
  const planned = followUps.find((followUp) => followUp.state === 'open');
  if (planned) {
    const message = `A follow-up is already planned for ${format.shortDay(planned.dueDate)}`;
    return <Banner tone="info" icon="calendar" message={message} />;
  }

  const { tomorrow, routeDay } = followUpDates(
    task.dueDate,
    task.customer?.routeDay ?? null,
    today,
  );
  const shortcuts = [{ value: tomorrow, label: 'Tomorrow' }];
  if (routeDay && routeDay !== tomorrow) {
    shortcuts.push({ value: routeDay, label: `Next route day, ${format.dayAndMonth(routeDay)}` });
  }

  return (
    <DateChips
      label="Follow up"
      shortcuts={shortcuts}
      value={value}
      minimum={today}
      onChange={onChange}
      onClear={() => onChange(null)}
    />
  );
}
