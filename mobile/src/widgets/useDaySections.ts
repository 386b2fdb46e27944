import { groupBy, type CalendarDate } from '@vanround/domain';

import type { ListSection } from '@/components/SectionedList';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';

export function useDaySections<Item extends { issueDate: CalendarDate }>(
  items: readonly Item[],
): ListSection<Item>[] {
  const format = useFormat();
  const today = useToday();

  return [...groupBy(items, (item) => item.issueDate)].map(([day, data]) => ({
    key: day,
    heading: {
      icon: 'calendar',
      tone: day === today ? 'action' : 'neutral',
      title: format.relativeDay(day, today),
      detail: data.length,
    },
    data,
  }));
}
