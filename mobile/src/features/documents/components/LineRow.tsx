import { DOCUMENT_TYPES, type DocumentLine, type RegisteredDocument } from '@vanround/domain';

import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { DifferenceBadge } from '@/widgets/documents/DifferenceBadge';

import { PricedLine } from './PricedLine';

const rowsByKind = {
  sold: PricedLine,
  returned: PricedLine,
  packaging: PackagingLine,
  moved: MovedLine,
  counted: CountedLine,
};

export function LineRow({ line, document }: { line: DocumentLine; document: RegisteredDocument }) {
  const Line = rowsByKind[DOCUMENT_TYPES[document.type].lines];
  return <Line line={line} priceMode={document.priceMode} />;
}

function Quantity({ line }: { line: DocumentLine }) {
  return <Text variant="amount">{useFormat().quantity(line.qty, line)}</Text>;
}

function MovedLine({ line }: { line: DocumentLine }) {
  return (
    <Row
      title={line.name}
      subtitle={[line.sku, line.unit].filter(Boolean).join(' · ')}
      trailing={<Quantity line={line} />}
    />
  );
}

function PackagingLine({ line }: { line: DocumentLine }) {
  const { money } = useFormat();
  const deposit = `Deposit ${money(line.unitNet)} each, ${money(line.lineNet)} in all`;

  return <Row title={line.name} subtitle={deposit} trailing={<Quantity line={line} />} />;
}

function CountedLine({ line }: { line: DocumentLine }) {
  const { quantity } = useFormat();

  return (
    <Row
      title={line.name}
      subtitle={line.expectedQty && `Expected ${quantity(line.expectedQty, line)}`}
      trailing={
        <>
          <Quantity line={line} />
          <DifferenceBadge line={line} />
        </>
      }
    />
  );
}
