import { BandHeading } from '@/components/BandHeading';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useVanName } from '@/hooks/useVanName';

import { useGreeting } from '../useGreeting';

export function DayHeading() {
  const format = useFormat();
  const today = useToday();
  const vanName = useVanName();
  const greeting = useGreeting();

  return (
    <BandHeading
      overline={`${format.longDay(today)} · ${vanName}`}
      overlineTone="gold"
      title={greeting}
    />
  );
}
