import { DOCUMENT_TYPES } from '@vanround/domain';

import { BandButton } from '@/components/BandButton';
import { BandHeading } from '@/components/BandHeading';
import { BandPill } from '@/components/BandPill';
import { Cluster } from '@/components/Cluster';
import type { StoredDocument } from '@/data/documents/reads';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { openCustomer } from '@/widgets/customers/openCustomer';
import { StatePill } from '@/widgets/documents/StatePill';

export function DocumentBand({ document }: { document: StoredDocument }) {
  const format = useFormat();
  const today = useToday();
  const { type, state, number, customerId, buyer, issueDate, createdAt } = document;

  return (
    <>
      <BandHeading
        overline={DOCUMENT_TYPES[type].label}
        title={number}
        subtitle={customerId ? undefined : buyer?.name}
      />
      <Cluster>
        <StatePill state={state} sendError={document.sendError} />
        <BandPill label={`${format.relativeDay(issueDate, today)}, ${format.time(createdAt)}`} />
        {document.fiscalised && <BandPill icon="stamp" label="Fiscalised" />}
        {document.stockUnverified && <BandPill icon="wifi-off" label="Stock unverified" />}
      </Cluster>
      {customerId && buyer ? (
        <Cluster>
          <BandButton
            link
            icon="store"
            label={buyer.name}
            onPress={() => openCustomer({ id: customerId })}
          />
        </Cluster>
      ) : null}
    </>
  );
}
