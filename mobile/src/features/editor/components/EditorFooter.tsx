import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { FieldError } from '@/components/FieldError';
import { Text } from '@/components/Text';
import type { Draft } from '@/data/drafts/types';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme/metrics';

import type { SheetName } from '../sheets/EditorSheet';
import type { Registering } from '../useRegistering';

interface Props {
  draft: Draft;
  registering: Registering;
  onOpen: (sheet: SheetName) => void;
}

export function EditorFooter({ draft, registering, onOpen }: Props) {
  const { money } = useFormat();
  const { refusal } = registering;
  const lacksLines = refusal?.refusal === 'noLines' && draft.lines.length === 0;

  return (
    <>
      <ButtonRow>
        <Button
          label="Add product"
          icon="search"
          variant="dashed"
          grow={1}
          onPress={() => onOpen('products')}
        />
        <Button
          label="Scan"
          icon="scan-barcode"
          variant="dashed"
          grow={2}
          onPress={() => onOpen('scanner')}
        />
      </ButtonRow>
      {lacksLines && <FieldError message={refusal.message} />}
      <View style={styles.closing}>
        <View accessible style={styles.totals}>
          <Text variant="caption" tone="third">
            {`Net ${money(draft.totalNet)} · VAT ${money(draft.totalVat)}`}
          </Text>
          <Text variant="largeFigure" aria-label={`Total ${money(draft.totalGross)}`}>
            {money(draft.totalGross)}
          </Text>
        </View>
        <View style={styles.register}>
          <Button label="Register" busy={registering.busy} onPress={registering.register} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  closing: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  totals: { flexGrow: 100 },
  register: { flexGrow: 1, minWidth: '38%' },
});
