import { groupDocuments, salesLessReturns, type DayReport } from '@vanround/domain';

import { BandFigure } from '@/components/BandFigure';
import { Cluster } from '@/components/Cluster';
import { useFormat } from '@/hooks/useFormat';

export function DayFigures({ report: { documents, cash } }: { report: DayReport }) {
  const { money } = useFormat();

  return (
    <Cluster>
      <BandFigure label="Sales" value={money(salesLessReturns(groupDocuments(documents)))} />
      <BandFigure label="Closing cash" value={money(cash.closingCash)} />
    </Cluster>
  );
}
