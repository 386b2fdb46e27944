import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Cluster } from '@/components/Cluster';
import { Tile } from '@/components/Tile';
import { startDraft } from '@/data/drafts/startDraft';
import { useStartDocument } from '@/widgets/documents/useStartDocument';

interface Props {
  customerId: string;
  onNewSale: () => void;
  onCompleteTask: () => void;
}

export function CustomerActions({ customerId, onNewSale, onCompleteTask }: Props) {
  const start = useStartDocument(startDraft);
  const open = (pathname: string) => router.navigate({ pathname, params: { customerId } });

  return (
    <>
      <ButtonRow>
        <Button label="New sale document" icon="receipt-text" grow={2} onPress={onNewSale} />
        <Button
          label="New order"
          icon="clipboard-list"
          variant="secondary"
          grow={1}
          onPress={() => start.run({ type: 'order', customerId })}
        />
      </ButtonRow>
      <Cluster>
        <Tile icon="hand-coins" label="Cash receipt" onPress={() => open('/cash/receipt')} />
        <Tile icon="boxes" label="Packaging" onPress={() => open('/packaging/[customerId]')} />
        <Tile icon="circle-check" label="Complete task" onPress={onCompleteTask} />
      </Cluster>
    </>
  );
}
