import {
  findPayerProblem,
  readTypedAmount,
  sum,
  toAmount,
  type CashDirection,
} from '@vanround/domain';
import { useState } from 'react';

import { readCashOnHand } from '@/data/account/reads';
import { registerCashEntry, type CashRefusal } from '@/data/cash/registerCashEntry';
import { readCustomer } from '@/data/customers/reads';
import { useRead } from '@/hooks/useRead';
import { useStore } from '@/hooks/useStore';
import { toggled } from '@/utils/toggled';

/** What the screen that the rep came from already knows. */
export interface EntryStart {
  direction: CashDirection;
  customerId?: string;
  openItemId?: string;
}

interface Values {
  /** Null until the rep types one, and meanwhile the sum of the chosen open items. */
  amount: string | null;
  customerId: string | null;
  payerText: string;
  settlements: string[];
  note: string;
}

type Field = CashRefusal['field'];
type Errors = Partial<Record<Field, string | null>>;

export type EntryForm = ReturnType<typeof useEntryForm>;

export function useEntryForm({ direction, ...start }: EntryStart) {
  const store = useStore();
  const [id] = useState(() => store.newId());
  const [errors, setErrors] = useState<Errors>({});
  const [isSaved, setIsSaved] = useState(false);
  const [values, setValues] = useState<Values>({
    amount: null,
    customerId: start.customerId ?? null,
    payerText: '',
    settlements: start.openItemId ? [start.openItemId] : [],
    note: '',
  });
  const { customerId, payerText, settlements: openItemIds, note } = values;

  const known = useRead(['cashEntryForm', customerId], async (db) => ({
    cashOnHand: await readCashOnHand(db),
    customer: customerId ? await readCustomer(db, customerId) : null,
  })).data;
  const chosenItems =
    known?.customer?.openItems.filter((item) => openItemIds.includes(item.id)) ?? [];
  const owedOnChosen =
    chosenItems.length > 0 ? toAmount(sum(chosenItems.map((item) => item.amount))) : '';
  const amount = values.amount ?? owedOnChosen;

  function set<Name extends Field>(field: Name, value: Values[Name]) {
    setValues((current) => ({ ...current, [field]: value }));
    setErrors((current) => ({ ...current, [field]: null }));
  }

  function chooseCustomer(chosenId: string | null) {
    if (chosenId !== customerId) set('settlements', []);
    set('customerId', chosenId);
  }

  function toggleItem(itemId: string) {
    set('settlements', toggled(openItemIds, itemId));
    if (!values.amount?.trim()) set('amount', null);
  }

  async function register(): Promise<Errors> {
    const typed = readTypedAmount(amount);
    if (!typed.ok) return { amount: typed.message, payerText: findPayerProblem(values) };

    const entry = { id, direction, amount: typed.value, customerId, payerText, openItemIds, note };
    const result = await registerCashEntry(store, entry);
    setIsSaved(result.ok);
    return result.ok ? {} : { [result.field]: result.message };
  }

  async function save(): Promise<Errors> {
    const found = await register();
    setErrors(found);
    return found;
  }

  const hasText = [values.amount, payerText, note].some((text) => text?.trim());

  return {
    ...known,
    id,
    amount,
    payerText,
    note,
    chosenItems,
    errors,
    hasText,
    isSaved,
    set,
    chooseCustomer,
    toggleItem,
    save,
  };
}
