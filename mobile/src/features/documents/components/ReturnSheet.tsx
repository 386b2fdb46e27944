import { quantityLeft, type LineOrigin } from '@vanround/domain';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { CheckRow } from '@/components/CheckRow';
import { FullScreenSheet } from '@/components/FullScreenSheet';
import { RowList } from '@/components/RowList';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { countOf } from '@/utils/countOf';
import { toggled } from '@/utils/toggled';

interface Props {
  number: string;
  returnable: LineOrigin[];
  /** No ids means every line. */
  onReturn: (lineIds?: string[]) => void;
  onClose: () => void;
}

export function ReturnSheet({ number, returnable, onReturn, onClose }: Props) {
  const format = useFormat();
  const [chosen, setChosen] = useState<string[]>([]);

  function renderLine(origin: LineOrigin) {
    const { line } = origin;
    const left = `Up to ${format.quantity(quantityLeft(origin), line)}`;

    return (
      <CheckRow
        title={line.name}
        subtitle={line.isFree ? `${left} · given free` : left}
        checked={chosen.includes(line.id)}
        onToggle={() => setChosen(toggled(chosen, line.id))}
      />
    );
  }

  return (
    <FullScreenSheet
      title="What is coming back?"
      subtitle={`From ${number}`}
      onClose={onClose}
      footer={
        chosen.length > 0 ? (
          <Button
            label={`Return ${countOf(chosen.length, 'line')}`}
            icon="undo-2"
            onPress={() => onReturn(chosen)}
          />
        ) : (
          <Button label="Return everything" variant="secondary" onPress={() => onReturn()} />
        )
      }
    >
      <RowList
        header={
          <Text variant="caption" tone="second">
            Goods are refunded at the price that was paid. You set the quantities next.
          </Text>
        }
        sections={[{ key: 'lines', data: returnable }]}
        keyOf={({ line }) => line.id}
        renderItem={renderLine}
        empty={null}
      />
    </FullScreenSheet>
  );
}
