import { CASH_DIRECTIONS } from '@vanround/domain';

import { BandButton } from '@/components/BandButton';
import { BandHeading } from '@/components/BandHeading';
import { BandPill } from '@/components/BandPill';
import { Cluster } from '@/components/Cluster';
import type { StoredCashEntry } from '@/data/cash/reads';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { openCustomer } from '@/widgets/customers/openCustomer';
import { stateLooks } from '@/widgets/documents/documentLooks';
import { StatePill } from '@/widgets/documents/StatePill';

export function EntryBand({ entry }: { entry: StoredCashEntry }) {
  const format = useFormat();
  const today = useToday();
  const { state, number, customerId, customerName, payerText, issueDate, createdAt } = entry;
  const { label } = CASH_DIRECTIONS[entry.direction];

  return (
    <>
      <BandHeading
        overline={label}
        title={number ?? 'No number'}
        subtitle={payerText ?? undefined}
      />
      <Cluster>
        {state === 'discarded' ? (
          <BandPill label="Discarded" {...stateLooks.rejected} />
        ) : (
          <StatePill state={state} sendError={entry.sendError} />
        )}
        <BandPill label={`${format.relativeDay(issueDate, today)}, ${format.time(createdAt)}`} />
      </Cluster>
      {customerId && customerName ? (
        <Cluster>
          <BandButton
            link
            icon="store"
            label={customerName}
            onPress={() => openCustomer({ id: customerId })}
          />
        </Cluster>
      ) : null}
    </>
  );
}
