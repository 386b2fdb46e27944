import { DOCUMENT_TYPES } from '@vanround/domain';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Cluster } from '@/components/Cluster';
import { Figure } from '@/components/Figure';
import { Plate } from '@/components/Plate';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeading } from '@/components/SectionHeading';
import { Text } from '@/components/Text';
import { readDayMovements, type ProductMovement } from '@/data/stock/dayMovements';
import type { VanItem } from '@/data/stock/vanItems';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { documentIcons } from '@/widgets/documents/documentLooks';
import { openDocument } from '@/widgets/documents/openDocument';
import { WhenRead } from '@/widgets/WhenRead';

import { bareQuantity, describeChange, describePrice } from '../stockCaptions';

export function VanItemSheet({ item, onClose }: { item: VanItem; onClose: () => void }) {
  const format = useFormat();
  const today = useToday();
  const read = useRead(['dayMovements', item.productId, today], (db) =>
    readDayMovements(db, item.productId, today),
  );

  function renderMovement(movement: ProductMovement) {
    const { id, type, number, buyer, createdAt } = movement.document;
    return (
      <Row
        key={id}
        leading={<Plate icon={documentIcons[type]} />}
        title={buyer?.name ?? DOCUMENT_TYPES[type].label}
        subtitle={`${format.time(createdAt)} · ${number}`}
        trailing={<Text variant="amount">{describeChange(movement, item, format)}</Text>}
        onPress={() => {
          onClose();
          openDocument({ id });
        }}
      />
    );
  }

  return (
    <BottomSheet
      title={item.name}
      subtitle={describePrice(item, format)}
      onClose={onClose}
      footer={<Button label="Close" variant="secondary" onPress={onClose} />}
    >
      <Card variant="outlined">
        <Cluster>
          <Figure label={`In van (${item.unit})`} value={bareQuantity(item, format)} />
          <Figure
            label={item.isPackaging ? 'Deposit value' : 'Net value'}
            value={format.money(item.value)}
          />
        </Cluster>
      </Card>
      <SectionHeading icon="history" title="Movements today" />
      {read.data?.length ? (
        <RowGroup>{read.data.map(renderMovement)}</RowGroup>
      ) : (
        <WhenRead read={read} subject="Movements">
          <Text tone="third">None has been sold, loaded or counted today.</Text>
        </WhenRead>
      )}
    </BottomSheet>
  );
}
