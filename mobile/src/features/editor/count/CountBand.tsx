import { BandSelect } from '@/components/BandSelect';
import { Cluster } from '@/components/Cluster';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useVanName } from '@/hooks/useVanName';

export function CountBand() {
  const vanName = useVanName();
  const format = useFormat();
  const today = useToday();

  return (
    <Cluster>
      <BandSelect wide label="Warehouse" value={vanName} />
      <BandSelect wide label="Date" value={format.shortDay(today)} />
    </Cluster>
  );
}
