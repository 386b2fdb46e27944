import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { ChoiceChips } from '@/components/ChoiceChips';
import { EmptyState } from '@/components/EmptyState';
import { Screen, type ScreenProps } from '@/components/Screen';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useDevices } from '@/hooks/useDevices';
import { useFormat } from '@/hooks/useFormat';
import type { Read } from '@/hooks/useRead';
import { useSettings } from '@/hooks/useSettings';
import type { PrintContext, Printout } from '@/printouts/page';
import { makeStyles } from '@/theme/makeStyles';
import { spacing } from '@/theme/metrics';

import { WhenRead } from '../WhenRead';
import { paperOptions } from './paperOptions';

interface Props<Data> extends Pick<ScreenProps, 'title' | 'subtitle' | 'actions' | 'band'> {
  read: Read<Data | null>;
  printoutOf: (context: PrintContext, data: Data) => Printout;
  /** Something more urgent than printing. It stands above Print, and takes its blue. */
  mainAction?: ReactNode;
  /** Banners, shown above the page. */
  children?: ReactNode;
}

export function PrintPreview<Data>({
  read,
  printoutOf,
  mainAction,
  children,
  ...screen
}: Props<Data>) {
  const styles = useStyles();
  const account = useAccount();
  const format = useFormat();
  const { PageView } = useDevices();
  // A van that prints on a roll still sends its PDFs as A4.
  const [paper, setPaper] = useState(useSettings().paper);
  const { data } = read;
  const printout = useMemo(
    () => (data ? printoutOf({ account, format, paper }, data) : null),
    [printoutOf, account, format, paper, data],
  );

  if (!printout) {
    return (
      <Screen {...screen}>
        <WhenRead read={read} subject="The page">
          <EmptyState
            icon="search-x"
            title="There is nothing to print"
            message="It is no longer on this phone. Go back and choose another."
          />
        </WhenRead>
      </Screen>
    );
  }

  return (
    <Screen {...screen} footer={<Actions printout={printout} mainAction={mainAction} />}>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.abovePage}
        contentContainerStyle={styles.options}
      >
        {children}
        <ChoiceChips options={paperOptions} value={paper} onChange={setPaper} />
      </ScrollView>
      <View style={styles.ground}>
        <PageView printout={printout} />
      </View>
    </Screen>
  );
}

function Actions({ printout, mainAction }: { printout: Printout; mainAction: ReactNode }) {
  const { printer, sharePdf } = useDevices();
  const paired = useSettings().printer;
  const print = useAction(() => printer.print(printout, paired));
  const share = useAction(() => sharePdf(printout));

  return (
    <>
      {mainAction}
      <ButtonRow>
        <Button
          label="Share as PDF"
          icon="share-2"
          variant="secondary"
          grow={1}
          busy={share.busy}
          onPress={share.run}
        />
        <Button
          label="Print"
          icon="printer"
          variant={mainAction ? 'secondary' : 'primary'}
          grow={3}
          busy={print.busy}
          onPress={print.run}
        />
      </ButtonRow>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  abovePage: { flexGrow: 0, maxHeight: '70%' },
  options: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  // `recessed` is too near to white for paper to stand out on it.
  ground: { flex: 1, backgroundColor: colors.border },
}));
