import { decimal, intoPouch, toAmount, type Decimal } from '@vanround/domain';
import { StyleSheet, View } from 'react-native';

import { Cluster } from '@/components/Cluster';
import { FieldError } from '@/components/FieldError';
import { Figure } from '@/components/Figure';
import { Plate } from '@/components/Plate';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useFormat } from '@/hooks/useFormat';
import { CARD_PADDING } from '@/theme/metrics';
import { initialsOf } from '@/utils/initialsOf';
import { ReadFailure } from '@/widgets/ReadFailure';

import type { EntryForm } from '../useEntryForm';

interface Props {
  form: EntryForm;
  onPress: () => void;
}

/** The chosen customer, and what the amount as it now stands would do to their balance. */
export function CustomerField({ form, onPress }: Props) {
  const { read, customer, direction, amount, errors } = form;
  if (read.error) return <ReadFailure read={read} subject="Customers" />;
  if (customer === undefined) return null;

  if (customer === null) {
    return (
      <>
        <RowGroup>
          <Row
            leading={<Plate icon="search" size="avatar" />}
            title="Choose a customer"
            titleTone="action"
            subtitle="To see what they owe"
            onPress={onPress}
          />
        </RowGroup>
        <FieldError message={errors.customerId} />
      </>
    );
  }

  const paidOff = intoPouch({ direction, amount: amount ?? '0' });

  return (
    <RowGroup>
      <Row
        leading={<Plate text={initialsOf(customer.name)} size="avatar" />}
        title={customer.name}
        subtitle={customer.address}
        onPress={onPress}
      />
      <View style={styles.balances}>
        <Cluster>
          <Balance label="Open balance" balance={customer.balance} />
          <Balance
            label="After this"
            balance={toAmount(decimal(customer.balance).minus(paidOff))}
          />
        </Cluster>
      </View>
    </RowGroup>
  );
}

function Balance({ label, balance }: { label: string; balance: Decimal }) {
  const value = useFormat().money(balance);

  if (decimal(balance).gt(0)) return <Figure label={label} value={value} note="Owed" />;
  const note = decimal(balance).eq(0) ? 'Nothing owed' : 'In their favour';
  return <Figure label={label} value={value} note={note} noteTone="good" />;
}

const styles = StyleSheet.create({
  balances: { padding: CARD_PADDING },
});
