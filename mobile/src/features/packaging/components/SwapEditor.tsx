import { depositOf } from '@vanround/domain';
import { useState } from 'react';

import { BandAction } from '@/components/BandAction';
import { BandFigure } from '@/components/BandFigure';
import { BusyCover } from '@/components/BusyCover';
import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { Cluster } from '@/components/Cluster';
import { FieldError } from '@/components/FieldError';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { stepSwapQuantity } from '@/data/packaging/changeSwap';
import type { Swap, SwapKind, SwapSide } from '@/data/packaging/readSwap';
import { useFormat } from '@/hooks/useFormat';
import { useNotices } from '@/hooks/useNotices';
import { useStore } from '@/hooks/useStore';
import { messageOf } from '@/utils/messageOf';
import { ShortageSheet } from '@/widgets/documents/ShortageSheet';

import { useSwapRegistering } from '../useSwapRegistering';
import { KindCard } from './KindCard';
import { QuantitySheet } from './QuantitySheet';
import { SwapMenu } from './SwapMenu';

export function SwapEditor({ swap }: { swap: Swap }) {
  const { customerId, kinds } = swap;
  const store = useStore();
  const { money } = useFormat();
  const { show } = useNotices();
  const { register, busy, refusal, dismissRefusal } = useSwapRegistering(customerId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [typing, setTyping] = useState<{ kind: SwapKind; side: SwapSide } | null>(null);

  // Not `useAction`, which would ignore quick taps.
  function step({ packagingId }: SwapKind, side: SwapSide, by: 1 | -1) {
    dismissRefusal();
    stepSwapQuantity(store, { customerId, side, packagingId }, by).catch((error: unknown) =>
      show(messageOf(error), 'error'),
    );
  }

  return (
    <>
      <Screen
        title="Packaging"
        subtitle={swap.customerName}
        actions={<BandAction icon="ellipsis" label="More" onPress={() => setIsMenuOpen(true)} />}
        band={
          <Cluster>
            <BandFigure label="Deposit out" value={money(depositOf(kinds, 'issued'))} />
            <BandFigure label="Deposit back" value={money(depositOf(kinds, 'accepted'))} />
          </Cluster>
        }
        footer={
          <>
            {refusal?.refusal !== 'shortage' && <FieldError message={refusal?.message} />}
            <Button label="Register" busy={busy} onPress={register} />
          </>
        }
      >
        <CardList
          sections={[{ key: 'kinds', data: kinds }]}
          keyOf={(kind) => kind.packagingId}
          renderItem={(kind) => (
            <KindCard
              kind={kind}
              onStep={(side, by) => step(kind, side, by)}
              onType={(side) => setTyping({ kind, side })}
            />
          )}
          footer={
            <Text variant="caption" tone="third" align="center">
              Deposits are shown on the note. No money changes hands.
            </Text>
          }
          empty={null}
        />
      </Screen>
      {isMenuOpen && <SwapMenu swap={swap} onClose={() => setIsMenuOpen(false)} />}
      {typing && (
        <QuantitySheet {...typing} customerId={customerId} onClose={() => setTyping(null)} />
      )}
      {refusal?.refusal === 'shortage' && (
        <ShortageSheet
          shortages={refusal.shortages}
          stockUnverified={refusal.stockUnverified}
          onClose={dismissRefusal}
        />
      )}
      {busy && <BusyCover label="Registering" />}
    </>
  );
}
