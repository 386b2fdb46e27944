import { CASH_DIRECTIONS } from '@vanround/domain';
import { memo } from 'react';
import { useWindowDimensions } from 'react-native';

import { Plate } from '@/components/Plate';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import type { CashBookLine } from '@/data/cash/cashBook';
import { useFormat } from '@/hooks/useFormat';
import { countOf } from '@/utils/countOf';
import { openCashEntry } from '@/widgets/cash/openCashEntry';
import { openDocument } from '@/widgets/documents/openDocument';
import { StateBadge } from '@/widgets/documents/StateBadge';

import { directionLooks } from '../directionLooks';

const LONGEST_NOTE_IN_A_ROW = 40;
/** On a narrower screen the name needs the plate's room, and the sign alone says in or out. */
const NARROWEST_WITH_PLATE = 360;

const unnamedDocuments = { in: 'Cash sale', out: 'Cash refund' };

function purposeOf({ source, direction, number, note, settlements }: CashBookLine): string {
  if (settlements.length > 0) return `Settles ${countOf(settlements.length, 'invoice')}`;
  if (source === 'cash' && note && note.length <= LONGEST_NOTE_IN_A_ROW) return note;
  return number ?? CASH_DIRECTIONS[direction].label;
}

export const CashRow = memo(function CashRow({ line }: { line: CashBookLine }) {
  const format = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const { icon, tone, sign } = directionLooks[line.direction];

  return (
    <Row
      leading={width / fontScale >= NARROWEST_WITH_PLATE && <Plate icon={icon} tone={tone} />}
      title={line.name ?? unnamedDocuments[line.direction]}
      subtitle={`${format.time(line.createdAt)} · ${purposeOf(line)}`}
      trailing={
        <>
          <Text variant="amount">{sign + format.money(line.amount)}</Text>
          <StateBadge state={line.state} sendError={line.sendError} />
        </>
      }
      onPress={() => (line.source === 'cash' ? openCashEntry(line.id) : openDocument(line))}
    />
  );
});
