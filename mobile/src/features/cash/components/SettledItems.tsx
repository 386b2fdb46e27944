import { decimal, leftOnAccount, settle, toAmount, type OpenItem } from '@vanround/domain';

import { Banner } from '@/components/Banner';
import { CheckRow } from '@/components/CheckRow';
import { FieldError } from '@/components/FieldError';
import { GrowingRows } from '@/components/GrowingRows';
import { SectionHeading } from '@/components/SectionHeading';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';

import type { EntryForm } from '../useEntryForm';

/** The customer's open items, and what the amount as it now stands would do to the chosen ones. */
export function SettledItems({ form }: { form: EntryForm }) {
  const { money, dayAndMonth } = useFormat();
  const today = useToday();
  const { customer, chosenItems } = form;
  if (!customer || customer.openItems.length === 0) return null;

  const amount = form.amount ?? '0';
  const settlements = settle(amount, chosenItems);
  const rest = leftOnAccount({ amount, settlements });

  function describe(item: OpenItem): string {
    const paid = settlements.find(({ documentId }) => documentId === item.id)?.amount ?? '0';
    const left = decimal(item.amount).minus(paid);

    if (left.eq(0)) return 'paid in full';
    if (chosenItems.includes(item)) return `leaves ${money(toAmount(left))} owed`;
    return `${item.dueDate < today ? 'overdue since' : 'due'} ${dayAndMonth(item.dueDate)}`;
  }

  return (
    <>
      <SectionHeading
        icon="file-clock"
        title="Documents to settle"
        detail={`${chosenItems.length} of ${customer.openItems.length}`}
      />
      <GrowingRows
        items={customer.openItems}
        renderItem={(item) => (
          <CheckRow
            key={item.id}
            title={item.number}
            subtitle={`${money(item.amount)} · ${describe(item)}`}
            checked={chosenItems.includes(item)}
            onToggle={() => form.toggleItem(item.id)}
          />
        )}
      />
      <FieldError message={form.errors.settlements} />
      {decimal(rest).gt(0) && (
        <Banner
          tone="info"
          icon="info"
          message={`${money(rest)} settles no document, and stays on their account`}
        />
      )}
    </>
  );
}
