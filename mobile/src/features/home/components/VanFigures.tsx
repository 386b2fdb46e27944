import type { Decimal } from '@vanround/domain';
import { router } from 'expo-router';

import { BandFigure } from '@/components/BandFigure';
import { Cluster } from '@/components/Cluster';
import { readCashOnHand } from '@/data/account/reads';
import { readVanStockValue } from '@/data/stock/vanItems';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useRead';

export function VanFigures() {
  const format = useFormat();
  const cashOnHand = useRead(['cashOnHand'], readCashOnHand).data;
  const stockValue = useRead(['vanStockValue'], readVanStockValue).data;
  const show = (figure?: Decimal) => (figure === undefined ? '–' : format.money(figure));

  return (
    <Cluster>
      <BandFigure
        label="Cash on hand"
        value={show(cashOnHand)}
        onPress={() => router.navigate('/cash')}
      />
      <BandFigure
        label="Van stock"
        value={show(stockValue)}
        onPress={() => router.navigate('/stock')}
      />
    </Cluster>
  );
}
