import type { RegisteredDocument } from '@vanround/domain';

import { FullScreenSheet } from '@/components/FullScreenSheet';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { RowList } from '@/components/RowList';
import { SectionHeading } from '@/components/SectionHeading';
import { countOf } from '@/utils/countOf';

import { LineRow } from './LineRow';

/** The detail screen isn't virtualised, so the rest of a long document opens in a list that is. */
const LINES_SHOWN = 20;

type Props = Pick<RegisteredDocument, 'lines' | 'priceMode'>;

export function Lines({ lines, priceMode, onShowAll }: Props & { onShowAll: () => void }) {
  return (
    <>
      <SectionHeading
        icon="package"
        title="Goods"
        detail={`${countOf(lines.length, 'line')}, ${priceMode} prices`}
      />
      <RowGroup>
        {lines.slice(0, LINES_SHOWN).map((line) => (
          <LineRow key={line.id} line={line} priceMode={priceMode} />
        ))}
        {lines.length > LINES_SHOWN && (
          <Row title={`Show all ${lines.length} lines`} titleTone="action" onPress={onShowAll} />
        )}
      </RowGroup>
    </>
  );
}

export function AllLinesSheet({ lines, priceMode, onClose }: Props & { onClose: () => void }) {
  return (
    <FullScreenSheet title="Goods" subtitle={countOf(lines.length, 'line')} onClose={onClose}>
      <RowList
        sections={[{ key: 'lines', data: lines }]}
        keyOf={(line) => line.id}
        renderItem={(line) => <LineRow line={line} priceMode={priceMode} />}
        empty={null}
      />
    </FullScreenSheet>
  );
}
