import { isPackagingNote } from '@vanround/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { FieldError } from '@/components/FieldError';
import type { RegisterRefusal } from '@/data/drafts/types';
import { spacing } from '@/theme/metrics';

import type { DraftPartProps } from '../types';

interface Props extends DraftPartProps {
  totals: ReactNode;
  refusal: RegisterRefusal | null;
  busy: boolean;
  onRegister: () => void;
}

export function EditorFooter({ draft, totals, refusal, busy, onRegister, onOpen }: Props) {
  const lacksLines = refusal?.refusal === 'noLines' && draft.lines.length === 0;

  return (
    <>
      {isPackagingNote(draft) ? (
        <Button
          label="Add packaging"
          icon="plus"
          variant="dashed"
          onPress={() => onOpen('products')}
        />
      ) : (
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
      )}
      {lacksLines && <FieldError message={refusal.message} />}
      <View style={styles.closing}>
        <View accessible style={styles.totals}>
          {totals}
        </View>
        <View style={styles.register}>
          <Button label="Register" busy={busy} onPress={onRegister} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  closing: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  totals: { flexGrow: 100 },
  register: { flexGrow: 1, minWidth: '34%' },
});
