import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { FormSheet } from '@/components/FormSheet';
import { TextField } from '@/components/TextField';
import { lettersByRate, type FiscalPairing } from '@/data/fiscal/pairing';
import type { VatLetter } from '@/devices/fiscalPrinter';
import { useAction } from '@/hooks/useAction';
import { useDevices } from '@/hooks/useDevices';
import { useSettings } from '@/hooks/useSettings';
import { messageOf } from '@/utils/messageOf';

import { VatLetterFields } from './VatLetterFields';

export function FiscalPrinterSheet({ onClose }: { onClose: () => void }) {
  const printer = useDevices().fiscalPrinter;
  const { fiscalPrinter: paired, changePrinters } = useSettings();
  const pairedAddress = paired?.address ?? '';
  const [typed, setTyped] = useState(pairedAddress);
  const [error, setError] = useState<string | null>(null);
  const [reply, setReply] = useState<{ address: string; programmed: VatLetter[] } | null>(null);
  const [vatLetters, setVatLetters] = useState<FiscalPairing['vatLetters']>({});
  const address = typed.trim();
  const isChecked = reply?.address === address;

  async function keep(fiscalPrinter: FiscalPairing | null) {
    await changePrinters({ fiscalPrinter });
    onClose();
  }

  const pair = useAction(() => keep({ address, vatLetters }));
  const unpair = useAction(() => keep(null));
  const check = useAction(async () => {
    setError(null);
    try {
      const programmed = await printer.readVatLetters(address);
      Keyboard.dismiss();
      setReply({ address, programmed });
      setVatLetters(lettersByRate(programmed, paired?.vatLetters));
    } catch (failure) {
      setError(messageOf(failure));
    }
  });

  return (
    <FormSheet
      title="Fiscal printer"
      subtitle="A Novitus printer with NoviAPI, on the same network as this phone."
      saveLabel={isChecked ? 'Pair' : 'Check printer'}
      isChanged={isChecked || address !== pairedAddress}
      busy={pair.busy || check.busy}
      onSave={isChecked ? pair.run : check.run}
      onClose={onClose}
    >
      <TextField
        label="Printer address"
        placeholder="192.168.1.50"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        error={error}
        onChangeText={setTyped}
        onSubmitEditing={check.run}
      />
      {isChecked && (
        <VatLetterFields
          programmed={reply.programmed}
          value={vatLetters}
          onChange={setVatLetters}
        />
      )}
      {paired && !isChecked && <Button label="Unpair" variant="negative" onPress={unpair.run} />}
    </FormSheet>
  );
}
