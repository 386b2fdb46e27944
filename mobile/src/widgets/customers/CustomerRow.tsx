import { memo } from 'react';

import { Badge } from '@/components/Badge';
import { Plate } from '@/components/Plate';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import type { ListedCustomer } from '@/data/customers/reads';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { initialsOf } from '@/utils/initialsOf';

import { creditOf } from './credit';

interface Props {
  customer: ListedCustomer;
  onPress: (customer: ListedCustomer) => void;
}

export const CustomerRow = memo(function CustomerRow({ customer, onPress }: Props) {
  const format = useFormat();
  const { owes, isInCredit } = creditOf(customer);

  const balance = (
    <>
      <Text variant="amount">{format.money(customer.balance)}</Text>
      <Standing customer={customer} />
    </>
  );

  return (
    <Row
      leading={<Plate text={initialsOf(customer.name)} size="avatar" />}
      title={customer.name}
      subtitle={customer.address}
      trailing={(owes || isInCredit) && balance}
      onPress={() => onPress(customer)}
    />
  );
});

function Standing({ customer }: { customer: ListedCustomer }) {
  const today = useToday();
  const { owes, isOverLimit } = creditOf(customer);

  if (isOverLimit) return <Badge label="Over limit" tone="bad" />;
  if (owes && customer.openItems.some((item) => item.dueDate < today)) {
    return <Badge label="Overdue" tone="waiting" />;
  }
  return (
    <Text variant="caption" tone="third">
      {owes ? 'owed' : 'in credit'}
    </Text>
  );
}
