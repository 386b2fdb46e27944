import {
  differenceOf,
  hasPrices,
  isCount,
  isPackagingNote,
  type RegisteredDocument,
} from '@vanround/domain';

import { FullScreenSheet } from '@/components/FullScreenSheet';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { RowList } from '@/components/RowList';
import { SectionHeading, type SectionHeadingProps } from '@/components/SectionHeading';
import { countOf } from '@/utils/countOf';

import { LineRow } from './LineRow';

/** The detail screen isn't virtualised, so the rest of a long document opens in a list that is. */
const LINES_SHOWN = 20;

interface Props {
  document: RegisteredDocument;
}

function headingOf(document: RegisteredDocument): SectionHeadingProps {
  return isPackagingNote(document)
    ? { icon: 'boxes', title: 'Packaging' }
    : { icon: 'package', title: 'Goods' };
}

/** A count leads with its differences, which would be lost among a whole van's lines. */
function linesOf(document: RegisteredDocument) {
  if (!isCount(document)) return document.lines;
  const differing = document.lines.filter((line) => differenceOf(line) !== '0');
  const matching = document.lines.filter((line) => differenceOf(line) === '0');
  return [...differing, ...matching];
}

export function Lines({ document, onShowAll }: Props & { onShowAll: () => void }) {
  const { priceMode } = document;
  const lines = linesOf(document);
  const count = countOf(lines.length, 'line');

  return (
    <>
      <SectionHeading
        {...headingOf(document)}
        detail={hasPrices(document) ? `${count}, ${priceMode} unit prices` : count}
      />
      <RowGroup>
        {lines.slice(0, LINES_SHOWN).map((line) => (
          <LineRow key={line.id} line={line} document={document} />
        ))}
        {lines.length > LINES_SHOWN && (
          <Row title={`Show all ${lines.length} lines`} titleTone="action" onPress={onShowAll} />
        )}
      </RowGroup>
    </>
  );
}

export function AllLinesSheet({ document, onClose }: Props & { onClose: () => void }) {
  const lines = linesOf(document);

  return (
    <FullScreenSheet
      title={headingOf(document).title}
      subtitle={countOf(lines.length, 'line')}
      onClose={onClose}
    >
      <RowList
        sections={[{ key: 'lines', data: lines }]}
        keyOf={(line) => line.id}
        renderItem={(line) => <LineRow line={line} document={document} />}
        empty={null}
      />
    </FullScreenSheet>
  );
}
