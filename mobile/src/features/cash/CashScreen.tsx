import { router } from 'expo-router';

import { BandAction } from '@/components/BandAction';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Screen } from '@/components/Screen';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';

import { CashBand } from './components/CashBand';
import { CashList } from './components/CashList';
import { useCashBook } from './useCashBook';

export function CashScreen() {
  const format = useFormat();
  const today = useToday();
  const book = useCashBook();
  const figures = book.read.data;

  return (
    <Screen
      title="Cash"
      subtitle={format.longDay(today)}
      actions={
        <BandAction
          icon="printer"
          label="Print a settlement list"
          onPress={() => router.navigate('/reports/settlements')}
        />
      }
      band={figures && <CashBand onHand={figures.onHand} today={figures.today} />}
      footer={
        <ButtonRow>
          <Button
            label="New payout"
            variant="secondary"
            grow={1}
            onPress={() => router.navigate('/cash/payout')}
          />
          <Button
            label="New receipt"
            icon="plus"
            grow={1}
            onPress={() => router.navigate('/cash/receipt')}
          />
        </ButtonRow>
      }
    >
      <CashList book={book} />
    </Screen>
  );
}
