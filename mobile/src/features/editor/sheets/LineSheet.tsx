import {
  decimal,
  hasPrices,
  isCount,
  readTypedCount,
  readTypedDiscount,
  readTypedQuantity,
  type Typed,
} from '@vanround/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { FormSheet } from '@/components/FormSheet';
import { TextField } from '@/components/TextField';
import { changeLine, removeLine } from '@/data/drafts/changeLine';
import type { PricedLine } from '@/data/drafts/types';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useStore } from '@/hooks/useStore';
import { spacing } from '@/theme/metrics';

import { lineFacts } from '../lineCaptions';
import type { DraftSheetProps } from '../types';

interface Props extends DraftSheetProps {
  line: PricedLine;
}

const problemOf = (typed: Typed) => (typed.ok ? undefined : typed.message);

export function LineSheet({ line, draft, onClose }: Props) {
  const store = useStore();
  const format = useFormat();
  const awaitsCount = isCount(draft) && line.countState !== 'counted';
  const savedQty = awaitsCount ? '' : line.qty;
  const savedDiscount = decimal(line.discountPct).eq(0) ? '' : line.discountPct;
  const [qtyText, setQtyText] = useState(savedQty);
  const [discountText, setDiscountText] = useState(savedDiscount);
  const [problems, setProblems] = useState<{ qty?: string; discount?: string }>({});
  const takesDiscount = hasPrices(draft) && line.maxQty === null;

  const save = useAction(async () => {
    const qty = isCount(draft) ? readTypedCount(qtyText, line) : readTypedQuantity(qtyText, line);
    const discount = readTypedDiscount(discountText);
    setProblems({ qty: problemOf(qty), discount: problemOf(discount) });
    if (!qty.ok || !discount.ok) return;

    const discountPct = takesDiscount ? discount.value : undefined;
    const outcome = await changeLine(store, { lineId: line.id, qty: qty.value, discountPct });
    if (outcome.ok) onClose();
    else setProblems({ qty: outcome.message });
  });

  const remove = useAction(async () => {
    await removeLine(store, line.id);
    onClose();
  });

  return (
    <FormSheet
      title={line.name}
      subtitle={lineFacts(line, draft, format)}
      isChanged={qtyText !== savedQty || discountText !== savedDiscount}
      busy={save.busy}
      onSave={save.run}
      onClose={onClose}
    >
      <View style={styles.fields}>
        <TextField
          grow
          label={isCount(draft) ? 'Counted' : 'Quantity'}
          suffix={line.unit}
          inputMode={line.weighted ? 'decimal' : 'numeric'}
          autoFocus
          selectTextOnFocus
          value={qtyText}
          onChangeText={setQtyText}
          onSubmitEditing={save.run}
          hint={line.maxQty ? `Up to ${format.quantity(line.maxQty, line)}` : undefined}
          error={problems.qty}
        />
        {takesDiscount && (
          <TextField
            grow
            label="Discount"
            suffix="%"
            placeholder="0"
            inputMode="decimal"
            selectTextOnFocus
            value={discountText}
            onChangeText={setDiscountText}
            onSubmitEditing={save.run}
            error={problems.discount}
          />
        )}
      </View>
      <Button label="Remove line" icon="trash" variant="negative" onPress={remove.run} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: spacing.md },
});
