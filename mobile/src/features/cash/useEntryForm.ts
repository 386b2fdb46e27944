import {
  findPayerProblem,
  readTypedAmount,
  sum,
  toAmount,
  type CashDirection,
} from '@vanround/domain';
import { useState } from 'react';

import { readCashOnHand } from '@/data/account/reads';
import { registerCashEntry } from '@/data/cash/registerCashEntry';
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
  /** Says which of the next two counts. The other is kept in case the rep switches back. */
  party: 'customer' | 'oneOff';
  customerId: string | null;
  payerText: string;
  settlements: string[];
  note: string;
}

type Errors = Partial<Record<keyof Values, string | null>>;

export type EntryForm = ReturnType<typeof useEntryForm>;

export function useEntryForm({ direction, ...start }: EntryStart) {
  const store = useStore();
  const [id] = useState(() => store.newId());
  const [errors, setErrors] = useState<Errors>({});
  const [isSaved, setIsSaved] = useState(false);
  const [values, setValues] = useState<Values>({
    amount: null,
    // Most payouts go to a garage or the depot.
    party: direction === 'in' ? 'customer' : 'oneOff',
    customerId: start.customerId ?? null,
    payerText: '',
    settlements: start.openItemId ? [start.openItemId] : [],
    note: '',
  });
  const { party, payerText, settlements: openItemIds, note } = values;
  const customerId = party === 'customer' ? values.customerId : null;

  const read = useRead(['cashEntryForm', values.customerId], async (db) => ({
    cashOnHand: await readCashOnHand(db),
    customer: values.customerId ? await readCustomer(db, values.customerId) : null,
  }));
  const customer = party === 'customer' ? read.data?.customer : null;
  const chosenItems = customer?.openItems.filter((item) => openItemIds.includes(item.id)) ?? [];
  const owedOnChosen =
    chosenItems.length > 0 ? toAmount(sum(chosenItems.map((item) => item.amount))) : '';
  const amountText = values.amount ?? owedOnChosen;
  const typed = readTypedAmount(amountText);

  function set<Field extends keyof Values>(field: Field, value: Values[Field]) {
    setValues((current) => ({ ...current, [field]: value }));
    setErrors((current) => ({ ...current, [field]: null }));
  }

  function chooseCustomer(chosenId: string) {
    if (chosenId !== customerId) set('settlements', []);
    set('customerId', chosenId);
  }

  function toggleItem(itemId: string) {
    set('settlements', toggled(openItemIds, itemId));
    if (!values.amount?.trim()) set('amount', null);
  }

  function findPartyError(): Errors | null {
    if (party === 'customer' && !customerId) return { customerId: 'No customer is chosen yet' };
    const problem = findPayerProblem({ customerId, payerText });
    return problem ? { payerText: problem } : null;
  }

  async function register(): Promise<Errors> {
    const partyError = findPartyError();
    if (!typed.ok) return { amount: typed.message, ...partyError };
    if (partyError) return partyError;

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

  return {
    id,
    direction,
    read,
    cashOnHand: read.data?.cashOnHand,
    amountText,
    /** Null while the text is not an amount. */
    amount: typed.ok ? typed.value : null,
    party,
    customer,
    payerText,
    chosenItems,
    note,
    errors,
    hasText: [values.amount, payerText, note].some((text) => text?.trim()),
    isSaved,
    set,
    chooseCustomer,
    toggleItem,
    save,
  };
}
