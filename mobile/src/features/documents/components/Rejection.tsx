import { DOCUMENT_TYPES } from '@vanround/domain';
import { useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Text } from '@/components/Text';
import { confirmUndone } from '@/data/documents/confirmUndone';
import type { StoredDocument } from '@/data/documents/reads';
import { useAction } from '@/hooks/useAction';
import { useStore } from '@/hooks/useStore';
import { whatNoLongerCounts } from '@/widgets/documents/rejectionCaptions';

const UNDOING = {
  advice: 'Register a copy, or mark it as undone once everything has gone back.',
  action: 'Mark as undone',
  question: 'Was it undone?',
  warning: 'Confirm only if whatever changed hands has gone back.',
  confirm: 'It was undone',
  done: 'You marked it as undone.',
};

const DROPPING = {
  advice: 'Register a copy, or drop it if it isn’t needed any more.',
  action: 'Drop it',
  question: 'Drop this document?',
  warning: 'The office won’t act on it.',
  confirm: 'Drop it',
  done: 'You dropped it.',
};

/** Where no goods changed hands, there is nothing to undo. */
function wordingFor({ type }: StoredDocument) {
  const { stock } = DOCUMENT_TYPES[type];
  return stock === 'up' || stock === 'down' ? UNDOING : DROPPING;
}

interface RejectionProps {
  document: StoredDocument;
  isUnsettled: boolean;
  onUndone: () => void;
}

export function Rejection({ document, isUnsettled, onUndone }: RejectionProps) {
  const { advice, action, done } = wordingFor(document);

  return (
    <>
      <Banner
        tone="bad"
        icon="circle-x"
        title="Why it was rejected"
        message={document.rejectReason ?? 'The office gave no reason.'}
      />
      {document.undone && <Banner tone="neutral" icon="check" message={done} />}
      {isUnsettled && (
        <Card variant="outlined">
          <Text variant="caption" tone="second">
            {whatNoLongerCounts([document])} {advice}
          </Text>
          <Button label={action} variant="secondary" onPress={onUndone} />
        </Card>
      )}
    </>
  );
}

export function UndoneSheet({
  document,
  onClose,
}: {
  document: StoredDocument;
  onClose: () => void;
}) {
  const wording = wordingFor(document);
  const store = useStore();
  const [error, setError] = useState<string | null>(null);
  const confirm = useAction(async () => {
    const result = await confirmUndone(store, document.id);
    if (result.ok) onClose();
    else setError(result.message);
  });

  return (
    <ConfirmSheet
      title={wording.question}
      message={`${wording.warning} The reminders about ${document.number} then stop.`}
      confirmLabel={wording.confirm}
      busy={confirm.busy}
      error={error}
      onConfirm={confirm.run}
      onClose={onClose}
    />
  );
}
