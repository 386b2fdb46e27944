import { decimal, leftOnAccount } from '@vanround/domain';
import { router } from 'expo-router';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Cluster } from '@/components/Cluster';
import { Figure } from '@/components/Figure';
import { GrowingRows } from '@/components/GrowingRows';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SectionHeading } from '@/components/SectionHeading';
import { ValueRow } from '@/components/ValueRow';
import type { StoredCashEntry } from '@/data/cash/reads';
import { useAccount } from '@/hooks/useAccount';
import { useFormat } from '@/hooks/useFormat';
import { NotSentBanner } from '@/widgets/sync/NotSentBanner';

import { entryWording } from '../entryWording';
import { EntryBand } from './EntryBand';

export function EntryDetail({ entry }: { entry: StoredCashEntry }) {
  const { user } = useAccount();
  const { money, fullDate } = useFormat();
  const { id, direction, amount, customerId, settlements, note, sendError } = entry;
  const { done, party } = entryWording[direction];
  const onAccount = leftOnAccount(entry);
  const isDiscarded = entry.state === 'discarded';

  return (
    <ScrollScreen
      scrolledTitle={entry.number ?? undefined}
      footer={
        <Button
          label="Print preview"
          icon="printer"
          onPress={() => router.navigate({ pathname: '/print/cash/[id]', params: { id } })}
        />
      }
      band={<EntryBand entry={entry} />}
      edgeCard={
        <Card>
          <Cluster>
            <Figure label={done} value={money(amount)} note="In cash" />
            {!isDiscarded && customerId && decimal(onAccount).gt(0) ? (
              <Figure label="On account" value={money(onAccount)} note="For no invoice" />
            ) : null}
          </Cluster>
        </Card>
      }
    >
      {isDiscarded && (
        <Banner
          tone="bad"
          icon="circle-x"
          message="It never reached the office, and counts in no figure."
        />
      )}
      {sendError ? <NotSentBanner id={id} reason={sendError} /> : null}
      {!isDiscarded && settlements.length > 0 && (
        <>
          <SectionHeading
            icon="circle-check"
            tone="good"
            title="Documents settled"
            detail={settlements.length}
          />
          <GrowingRows
            items={settlements}
            renderItem={(settled) => (
              <ValueRow
                key={settled.documentId}
                label={settled.number}
                value={money(settled.amount)}
              />
            )}
          />
        </>
      )}
      <SectionHeading icon="info" tone="neutral" title="Details" />
      <RowGroup>
        <ValueRow label={party} value={entry.customerName ?? entry.payerText ?? ''} />
        <ValueRow label="Date" value={fullDate(entry.issueDate)} />
        <ValueRow label={`${done} by`} value={user.name} />
        {note ? <Row title="Note" subtitle={note} subtitleTone="second" /> : null}
      </RowGroup>
    </ScrollScreen>
  );
}
