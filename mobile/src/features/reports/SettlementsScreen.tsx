import type { Customer, Period } from '@vanround/domain';
import { useState } from 'react';

import { BandSelect } from '@/components/BandSelect';
import { Button } from '@/components/Button';
import { Cluster } from '@/components/Cluster';
import { readSettlementList } from '@/data/reports/reads';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { settlementsPrintout } from '@/printouts/reports/settlementsPrintout';
import { CustomerPicker } from '@/widgets/customers/CustomerPicker';
import { PrintPreview } from '@/widgets/printing/PrintPreview';

import { PeriodSheet } from './components/PeriodSheet';
import { describePeriod } from './periods';

type ChosenCustomer = Pick<Customer, 'id' | 'name'> | null;

export function SettlementsScreen() {
  const format = useFormat();
  const today = useToday();
  const [period, setPeriod] = useState<Period>({ from: today, to: today });
  const [customer, setCustomer] = useState<ChosenCustomer>(null);
  const [sheet, setSheet] = useState<'period' | 'customer' | null>(null);

  const read = useRead(['settlementList', period, customer], async (db) => ({
    ...(await readSettlementList(db, { ...period, customerId: customer?.id ?? null })),
    customerName: customer?.name ?? null,
  }));

  function chooseCustomer(chosen: ChosenCustomer) {
    setCustomer(chosen);
    setSheet(null);
  }

  return (
    <>
      <PrintPreview
        title="Settlement list"
        band={
          <Cluster>
            <BandSelect
              label="Days"
              value={describePeriod(period, today, format)}
              onPress={() => setSheet('period')}
            />
            <BandSelect
              wide
              label="Customer"
              value={customer?.name ?? 'Everyone'}
              onPress={() => setSheet('customer')}
            />
          </Cluster>
        }
        read={read}
        printoutOf={settlementsPrintout}
      />
      {sheet === 'period' && (
        <PeriodSheet period={period} onChange={setPeriod} onClose={() => setSheet(null)} />
      )}
      {sheet === 'customer' && (
        <CustomerPicker
          onPick={chooseCustomer}
          onClose={() => setSheet(null)}
          footer={
            <Button label="Everyone" variant="secondary" onPress={() => chooseCustomer(null)} />
          }
        />
      )}
    </>
  );
}
