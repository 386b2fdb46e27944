import { DOCUMENT_TYPES } from '@vanround/domain';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Text } from '@/components/Text';
import { confirmUndone } from '@/data/documents/confirmUndone';
import type { DocumentSummary } from '@/data/documents/lists';
import type { StoredDocument } from '@/data/documents/reads';
import { useAction } from '@/hooks/useAction';
import { useStore } from '@/hooks/useStore';
import { whatNoLongerCounts } from '@/widgets/documents/rejectionCaptions';

function undoneWhen({ type }: StoredDocument): string {
  const { stock } = DOCUMENT_TYPES[type];
  if (stock === 'set') return 'the count is no longer needed';
  return stock === 'none'
    ? 'nobody is waiting for the goods'
    : 'whatever changed hands has gone back';
}

interface RejectionProps {
  document: StoredDocument;
  linked: DocumentSummary[];
  onUndone: () => void;
}

export function Rejection({ document, linked, onUndone }: RejectionProps) {
  const isReplaced = linked.some((other) => other.type === document.type);

  return (
    <>
      <Banner
        tone="bad"
        icon="circle-x"
        title="Why it was rejected"
        message={document.rejectReason ?? 'The office gave no reason.'}
      />
      {document.undone && <Banner tone="neutral" icon="check" message="You marked it as undone." />}
      {!document.undone && !isReplaced && (
        <Card variant="outlined">
          <Text variant="caption" tone="second">
            {whatNoLongerCounts([document])} Register a copy, or mark it as undone once{' '}
            {undoneWhen(document)}.
          </Text>
          <Button label="Mark as undone" variant="secondary" onPress={onUndone} />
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
  const store = useStore();
  const confirm = useAction(async () => {
    await confirmUndone(store, document.id);
    onClose();
  });

  return (
    <ConfirmSheet
      title="Was it undone?"
      message={`Confirm only if ${undoneWhen(document)}. The reminders about ${document.number} then stop.`}
      confirmLabel="It was undone"
      busy={confirm.busy}
      onConfirm={confirm.run}
      onClose={onClose}
    />
  );
}
