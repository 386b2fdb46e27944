import { decimal, type Decimal, type LineTerms } from '@vanround/domain';

import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';

interface Props {
  qty: Decimal;
  /** Left out for packaging, which is counted in pieces. */
  product?: Pick<LineTerms, 'unit' | 'weighted'>;
  isShort: boolean;
}

/** The van's stock of a product, as a warning when the document takes more than that. */
export function InVan({ qty, product, isShort }: Props) {
  const format = useFormat();
  const amount = product ? format.quantity(qty, product) : format.number(qty);
  const some = isShort ? `Only ${amount}` : amount;

  return (
    <Text variant={isShort ? 'labelStrong' : 'caption'} tone={isShort ? 'bad' : 'third'}>
      {`${decimal(qty).gt(0) ? some : 'None'} in van`}
    </Text>
  );
}
