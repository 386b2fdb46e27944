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
        message={`The office will never get “${entry.title}”.`}
        confirmLabel="Discard"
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
