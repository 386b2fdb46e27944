import { hasPrices, nextRouteDate, plusDays, type CalendarDate } from '@vanround/domain';

import { changeHeader } from '@/data/drafts/changeHeader';
import type { Draft } from '@/data/drafts/types';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useStore } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { DateChips } from '@/widgets/DateChips';

export function DeliveryDate({ draft }: { draft: Draft }) {
  const store = useStore();
  const format = useFormat();
  const today = useToday();
  const change = useAction((deliveryDate: CalendarDate) =>
    changeHeader(store, draft.id, { deliveryDate }),
  );

  const tomorrow = plusDays(today, 1);
  const routeDate = draft.customer?.routeDay && nextRouteDate(today, draft.customer.routeDay);
  const shortcuts = [{ value: tomorrow, label: 'Tomorrow' }];
  if (routeDate && routeDate !== tomorrow) {
    shortcuts.push({ value: routeDate, label: `Route, ${format.dayAndMonth(routeDate)}` });
  }

  return (
    <DateChips
      label={hasPrices(draft) ? 'Delivery date' : 'Needed on'}
      shortcuts={shortcuts}
      value={draft.deliveryDate}
      minimum={today}
      onChange={change.run}
    />
  );
}
