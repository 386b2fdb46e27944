import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import type { ViewfinderProps } from '@/devices/types';
import { useAction } from '@/hooks/useAction';
import { useDevices } from '@/hooks/useDevices';
import { darkColors } from '@/theme/colors';

import { AimingFrame } from './AimingFrame';
import type { CameraState } from './useCameraState';

export function CameraArea({ state, ...viewfinder }: ViewfinderProps & { state: CameraState }) {
  const { camera } = useDevices();
  const openSettings = useAction(camera.openSettings);

  if (state === 'denied') {
    return (
      <ScrollView contentContainerStyle={styles.explanation}>
        <EmptyState
          icon="camera-off"
          title="Camera access is off"
          message="Vanround uses the camera only to read barcodes. Allow it in the phone’s settings, or type the code below."
          action={{ label: 'Open settings', icon: 'settings', onPress: openSettings.run }}
        />
      </ScrollView>
    );
  }

  if (state === 'failed') {
    return (
      <ScrollView contentContainerStyle={styles.explanation}>
        <EmptyState
          icon="camera-off"
          tone="bad"
          title="The camera didn’t start"
          message="Close any other app that uses it and open the scanner again, or type the code below."
        />
      </ScrollView>
    );
  }

  return (
    <View style={styles.picture}>
      {state === 'running' && <camera.Viewfinder {...viewfinder} />}
      <AimingFrame />
    </View>
  );
}

const styles = StyleSheet.create({
  explanation: { flexGrow: 1 },
  picture: { flex: 1, backgroundColor: darkColors.page },
});
