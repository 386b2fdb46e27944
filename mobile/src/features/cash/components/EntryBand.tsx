import { CASH_DIRECTIONS, DOCUMENT_STATE_LABELS } from '@vanround/domain';

import { BandButton } from '@/components/BandButton';
import { BandHeading } from '@/components/BandHeading';
import { BandPill } from '@/components/BandPill';
import { Cluster } from '@/components/Cluster';
import type { StoredCashEntry } from '@/data/cash/reads';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { openCustomer } from '@/widgets/customers/openCustomer';
import { stateLooks } from '@/widgets/documents/documentLooks';

export function EntryBand({ entry }: { entry: StoredCashEntry }) {
  const format = useFormat();
  const today = useToday();
  const { number, customerId, customerName, payerText, issueDate, createdAt } = entry;
  const { label } = CASH_DIRECTIONS[entry.direction];

  return (
    <>
      <BandHeading
        overline={label}
        title={number ?? 'No number'}
        subtitle={payerText ?? undefined}
      />
      <Cluster>
        <StatePill entry={entry} />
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

function StatePill({ entry: { state, sendError } }: { entry: StoredCashEntry }) {
  if (state === 'discarded') return <BandPill label="Discarded" {...stateLooks.rejected} />;
  if (sendError) return <BandPill label="Not sent" icon="triangle-alert" tone="bad" />;
  return <BandPill label={DOCUMENT_STATE_LABELS[state]} {...stateLooks[state]} />;
}
