import { BandAction } from '@/components/BandAction';
import { Overlay } from '@/components/Overlay';
import { Screen, type ScreenProps } from '@/components/Screen';

interface Props extends Omit<ScreenProps, 'leading'> {
  onClose: () => void;
}

/** For long pickers. Open for as long as it is rendered, after its screen and not inside it. */
export function FullScreenSheet({ onClose, ...screen }: Props) {
  return (
    <Overlay onClose={onClose}>
      <Screen {...screen} leading={<BandAction icon="x" label="Close" onPress={onClose} />} />
    </Overlay>
  );
}
