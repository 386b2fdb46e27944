import type { SettlementList } from '@vanround/domain';

import { RowGroup } from '@/components/RowGroup';
import { SectionHeading } from '@/components/SectionHeading';
import { ValueRow } from '@/components/ValueRow';
import { useFormat } from '@/hooks/useFormat';

import { TotalRow } from './TotalRow';

export function DayCash({ cash }: { cash: SettlementList }) {
  const { money } = useFormat();

  return (
    <>
      <SectionHeading icon="wallet" title="Cash" />
      <RowGroup>
        <ValueRow label="Opening cash" value={money(cash.openingCash)} />
        <ValueRow label="Taken in" value={money(cash.cashIn)} />
        <ValueRow label="Paid out" value={money(cash.cashOut)} />
        <TotalRow label="Closing cash" amount={cash.closingCash} />
      </RowGroup>
    </>
  );
}
