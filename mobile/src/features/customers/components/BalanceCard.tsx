import { Card } from '@/components/Card';
import { Cluster } from '@/components/Cluster';
import { Divider } from '@/components/Divider';
import { Figure } from '@/components/Figure';
import { ProgressBar } from '@/components/ProgressBar';
import { useFormat } from '@/hooks/useFormat';
import { countOf } from '@/utils/countOf';
import { creditOf } from '@/widgets/customers/credit';

import type { CustomerFile } from '../useCustomerFile';
import { PackagingHeld } from './PackagingHeld';

export function BalanceCard({ customer, packaging }: Pick<CustomerFile, 'customer' | 'packaging'>) {
  const format = useFormat();
  const { balance, creditLimit, paymentDays, openItems } = customer;
  const { owes, isInCredit, hasLimit, isOverLimit, gapToLimit } = creditOf(customer);

  function describeBalance(): string {
    if (isInCredit) return 'In their favour';
    if (!owes) return 'Nothing owed';
    if (openItems.length > 0) return countOf(openItems.length, 'open invoice');
    return paymentDays > 0 ? `${countOf(paymentDays, 'day')} to pay` : 'Due on delivery';
  }

  function describeLimit(): string {
    if (isOverLimit) return `${format.money(gapToLimit)} over`;
    return hasLimit ? `${format.money(gapToLimit)} left` : 'No credit';
  }

  return (
    <Card>
      <Cluster>
        <Figure label="Open balance" value={format.money(balance)} note={describeBalance()} />
        <Figure
          label="Credit limit"
          value={format.money(creditLimit)}
          note={describeLimit()}
          noteTone={isOverLimit ? 'bad' : 'third'}
        />
      </Cluster>
      {hasLimit && (
        <ProgressBar
          label="Credit used"
          total={Number(creditLimit)}
          parts={[{ value: Number(balance), tone: isOverLimit ? 'bad' : 'action' }]}
        />
      )}
      <Divider />
      <PackagingHeld packaging={packaging} />
    </Card>
  );
}
