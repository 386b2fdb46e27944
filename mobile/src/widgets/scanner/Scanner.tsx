import { useState } from 'react';

import { BandAction } from '@/components/BandAction';
import { FullScreenSheet } from '@/components/FullScreenSheet';
import { countOf } from '@/utils/countOf';

import { CameraArea } from './CameraArea';
import { ScanBanner } from './ScanBanner';
import { TypedCodeForm } from './TypedCodeForm';
import { useCameraState } from './useCameraState';
import { useScanning, type AddScanned } from './useScanning';

interface Props {
  onScan: AddScanned;
  onSearch: () => void;
  onClose: () => void;
}

/** Stays open from one item to the next. Render it after its screen. */
export function Scanner({ onScan, onSearch, onClose }: Props) {
  const camera = useCameraState();
  const scanning = useScanning(onScan);
  const [torch, setTorch] = useState(false);

  return (
    <FullScreenSheet
      title="Scanner"
      subtitle={
        scanning.addedCount > 0
          ? `${countOf(scanning.addedCount, 'item')} added`
          : 'Each scan adds one'
      }
      onClose={onClose}
      actions={
        camera.state === 'running' && (
          <BandAction
            icon={torch ? 'flashlight-off' : 'flashlight'}
            label={torch ? 'Turn the torch off' : 'Turn the torch on'}
            onPress={() => setTorch(!torch)}
          />
        )
      }
      footer={
        <>
          {scanning.outcome && <ScanBanner outcome={scanning.outcome} onSearch={onSearch} />}
          <TypedCodeForm onSubmit={scanning.take} onDone={onClose} />
        </>
      }
    >
      <CameraArea
        state={camera.state}
        torch={torch}
        onBarcode={scanning.takeIfNew}
        onFailure={camera.reportFailure}
      />
    </FullScreenSheet>
  );
}
