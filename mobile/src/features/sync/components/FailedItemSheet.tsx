import { useState } from 'react';

import { Banner } from '@/components/Banner';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Text } from '@/components/Text';
import type { OutboxEntry } from '@/data/outbox/reads';
import { useSync } from '@/hooks/useSync';
import { AdminPinSheet } from '@/widgets/AdminPinSheet';

import { openEntry } from '../entities';

const EFFECT_OF_DISCARDING: Partial<Record<OutboxEntry['entity'], string>> = {
  cash: 'It will no longer count in your cash on hand or in any balance.',
  document: 'It will no longer count in any stock, cash or balance.',
};

function describeDiscarding({ title, entity }: OutboxEntry): string {
  const sentences = [`The office will never get “${title}”.`, EFFECT_OF_DISCARDING[entity]];
  return sentences.filter(Boolean).join(' ');
}

export function FailedItemSheet({ entry, onClose }: { entry: OutboxEntry; onClose: () => void }) {
  const sync = useSync();
  const [isDiscarding, setIsDiscarding] = useState(false);

  async function discard() {
    await sync.discardItem(entry.id);
    onClose();
  }

  function open() {
    onClose();
    openEntry(entry);
  }

  if (isDiscarding) {
    return (
      <AdminPinSheet
        title="Discard for good?"
        message={describeDiscarding(entry)}
        confirmLabel="Discard"
        destructive
        onApproved={discard}
        onClose={onClose}
      />
    );
  }

  return (
    <BottomSheet
      title={entry.title}
      subtitle={entry.subtitle}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            label="Discard"
            variant="negative"
            grow={1}
            onPress={() => setIsDiscarding(true)}
          />
          <Button label="Open" grow={2} onPress={open} />
        </ButtonRow>
      }
    >
      {entry.lastError ? (
        <Banner tone="bad" icon="triangle-alert" message={entry.lastError} />
      ) : null}
      <Text tone="second">
        Tell the office, and retry once they have put it right. Discarding it takes the admin PIN.
      </Text>
    </BottomSheet>
  );
}
