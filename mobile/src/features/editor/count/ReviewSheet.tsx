import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { EmptyState } from '@/components/EmptyState';
import { FullScreenSheet } from '@/components/FullScreenSheet';
import { Row } from '@/components/Row';
import { RowList } from '@/components/RowList';
import { Text } from '@/components/Text';
import { checkCount } from '@/data/drafts/registerChecks';
import { readVanItems } from '@/data/stock/vanItems';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useRead';
import { countOf } from '@/utils/countOf';
import { DifferenceBadge } from '@/widgets/documents/DifferenceBadge';

import { NotYetSheet } from '../sheets/NotYetSheet';
import type { DraftSheetProps } from '../types';
import { countProgress } from './countProgress';

interface Props extends DraftSheetProps {
  onRegister: () => void;
}

export function ReviewSheet({ draft, onRegister, onClose }: Props) {
  const { quantity } = useFormat();
  const { counted, differing } = countProgress(draft.lines);
  const { data: van = [] } = useRead(['wholeVan'], readVanItems);
  const countedIds = new Set(counted.map((line) => line.productId));
  const leftOut = van.filter((item) => !countedIds.has(item.productId)).length;

  function register() {
    onClose();
    onRegister();
  }

  const refusal = checkCount(draft);
  if (refusal) return <NotYetSheet reason={refusal.message} onClose={onClose} />;

  return (
    <FullScreenSheet
      title="Review the count"
      subtitle={`${countOf(counted.length, 'product')} counted`}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label="Keep counting" variant="secondary" grow={1} onPress={onClose} />
          <Button label="Register count" grow={2} onPress={register} />
        </ButtonRow>
      }
    >
      <RowList
        header={
          leftOut > 0 && (
            <Banner
              tone="waiting"
              icon="info"
              title={`${countOf(leftOut, 'product')} not counted`}
              message="Uncounted stock stays as it is."
            />
          )
        }
        sections={[
          {
            key: 'differing',
            heading: {
              icon: 'triangle-alert',
              tone: 'bad',
              title: 'Differences',
              detail: differing.length,
            },
            data: differing,
          },
        ]}
        keyOf={(line) => line.id}
        renderItem={(line) => (
          <Row
            title={line.name}
            subtitle={`Expected ${quantity(line.inVan, line)}`}
            trailing={
              <>
                <Text variant="amount">{quantity(line.qty, line)}</Text>
                <DifferenceBadge line={line} />
              </>
            }
          />
        )}
        empty={
          <EmptyState
            icon="circle-check"
            tone="good"
            title="No differences"
            message="All that you counted is as expected."
          />
        }
      />
    </FullScreenSheet>
  );
}
