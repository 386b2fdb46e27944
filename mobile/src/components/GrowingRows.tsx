import { useState, type ReactElement } from 'react';

import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';

const AT_FIRST = 5;
const PER_TAP = 25;

interface Props<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
}

/** A section of a scrolling screen whose rows are usually few, and now and then very many. */
export function GrowingRows<Item>({ items, renderItem }: Props<Item>) {
  const [shown, setShown] = useState(AT_FIRST);
  const more = Math.min(items.length - shown, PER_TAP);

  return (
    <RowGroup>
      {items.slice(0, shown).map(renderItem)}
      {more > 0 && (
        <Row
          title={`Show ${more} more`}
          titleTone="action"
          onPress={() => setShown(shown + more)}
        />
      )}
    </RowGroup>
  );
}
