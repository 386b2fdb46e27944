import { router } from 'expo-router';

import { Badge } from '@/components/Badge';
import { GrowingRows } from '@/components/GrowingRows';
import { Row } from '@/components/Row';
import { SectionHeading } from '@/components/SectionHeading';
import { Text } from '@/components/Text';
import type { StoredCustomer } from '@/data/customers/reads';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';

export function OpenItems({
  customer: { id: customerId, openItems },
}: {
  customer: StoredCustomer;
}) {
  const format = useFormat();
  const today = useToday();
  if (openItems.length === 0) return null;

  function collect(openItemId: string) {
    router.navigate({ pathname: '/cash/receipt', params: { customerId, openItemId } });
  }

  return (
    <>
      <SectionHeading
        icon="file-clock"
        tone="info"
        title="Open invoices"
        detail={openItems.length}
      />
      <GrowingRows
        items={openItems}
        renderItem={(item) => (
          <Row
            key={item.id}
            title={item.number}
            subtitle={`Due ${format.fullDate(item.dueDate)}`}
            trailing={
              <>
                <Text variant="amount">{format.money(item.amount)}</Text>
                {item.dueDate < today && <Badge label="Overdue" tone="waiting" />}
              </>
            }
            onPress={() => collect(item.id)}
          />
        )}
      />
    </>
  );
}
