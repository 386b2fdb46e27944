import type { Decimal } from '@vanround/domain';

import { Banner } from '@/components/Banner';
import { ChoiceChips } from '@/components/ChoiceChips';
import { fitsRate, readVatRates, type FiscalPairing } from '@/data/fiscal/pairing';
import type { VatLetter } from '@/devices/fiscalPrinter';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useRead';

interface Props {
  programmed: VatLetter[];
  value: FiscalPairing['vatLetters'];
  onChange: (vatLetters: FiscalPairing['vatLetters']) => void;
}

export function VatLetterFields({ programmed, value, onChange }: Props) {
  const { percent } = useFormat();
  const rates = useRead(['vatRates'], readVatRates).data ?? [];

  function optionsFor(wanted: Decimal) {
    return programmed
      .filter((letter) => fitsRate(letter, wanted))
      .map(({ letter, rate }) => ({
        value: letter,
        label: rate === null ? `${letter}, exempt` : `Letter ${letter}`,
      }));
  }

  return (
    <>
      <Banner tone="good" icon="check" message="The printer answered. Check its VAT letters." />
      {rates.map((rate) => (
        <ChoiceChips
          key={rate}
          label={`Goods at ${percent(rate)} VAT`}
          options={optionsFor(rate)}
          value={value[rate] ?? null}
          error={value[rate] ? null : 'No letter: receipts with these goods can’t be fiscalised'}
          onChange={(letter) => onChange({ ...value, [rate]: letter })}
        />
      ))}
    </>
  );
}
