import { companySettingsSchema, minimumPrice } from '@vanround/domain';
import { useState } from 'react';

import { ChoiceChips } from '@/components/ChoiceChips';
import { ChoiceSheet } from '@/components/ChoiceSheet';
import { FormSheet } from '@/components/FormSheet';
import { TextField } from '@/components/TextField';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useSettings } from '@/hooks/useSettings';
import { problemWith } from '@/utils/problemWith';

const SCOPE = 'For this phone, until the office changes it.';
const EXAMPLE_COST = '8';

const priceModes = [
  { value: 'net', label: 'Net', description: 'Prices without VAT' },
  { value: 'gross', label: 'Gross', description: 'Prices with VAT, as on every receipt' },
] as const;

const marginTypes = [
  { value: 'normal', label: 'Normal, on cost' },
  { value: 'commercial', label: 'Commercial, of price' },
] as const;

export function PriceModeSheet({ onClose }: { onClose: () => void }) {
  const { company } = useAccount();
  const change = useAction(useSettings().changePricing);

  return (
    <ChoiceSheet
      title="Default price mode"
      subtitle={SCOPE}
      options={priceModes}
      value={company.defaultPriceMode}
      onChange={(defaultPriceMode) => change.run({ defaultPriceMode })}
      onClose={onClose}
    />
  );
}

export function MarginSheet({ onClose }: { onClose: () => void }) {
  const { company } = useAccount();
  const { money } = useFormat();
  const { changePricing } = useSettings();
  const [marginType, setMarginType] = useState(company.marginType);
  const [typed, setTyped] = useState(company.minMarginPct);
  const rule = { marginType, minMarginPct: typed.trim().replace(',', '.') };
  const error = problemWith(companySettingsSchema.shape.minMarginPct, rule.minMarginPct);

  const save = useAction(async () => {
    if (error) return;
    await changePricing(rule);
    onClose();
  });

  function example(): string {
    const lowest = minimumPrice(EXAMPLE_COST, rule);
    return `Goods that cost ${money(EXAMPLE_COST)} need the PIN below ${money(lowest)}.`;
  }

  return (
    <FormSheet
      title="Margin"
      subtitle={SCOPE}
      isChanged={marginType !== company.marginType || typed !== company.minMarginPct}
      busy={save.busy}
      onSave={save.run}
      onClose={onClose}
    >
      <ChoiceChips label="Type" options={marginTypes} value={marginType} onChange={setMarginType} />
      <TextField
        label="Minimum margin (%)"
        inputMode="decimal"
        value={typed}
        error={error}
        hint={error ? undefined : example()}
        onChangeText={setTyped}
      />
    </FormSheet>
  );
}
