import { BandHeading } from '@/components/BandHeading';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { useVanName } from '@/hooks/useVanName';
import { useIsShortScreen } from '@/theme/useIsShortScreen';

import { useGreeting } from '../useGreeting';

export function DayHeading() {
  const format = useFormat();
  const today = useToday();
  const vanName = useVanName();
  const greeting = useGreeting();
  const isShort = useIsShortScreen();
  const dayAndVan = `${format.longDay(today)} · ${vanName}`;

  if (isShort) {
    return (
      <Text role="heading" variant="overline" tone="gold">
        {dayAndVan}
      </Text>
    );
  }
  return <BandHeading overline={dayAndVan} overlineTone="gold" title={greeting} />;
}
