import { Camera as SystemCamera, CameraView, type BarcodeSettings } from 'expo-camera';
import { Linking, StyleSheet } from 'react-native';

import type { Camera, ViewfinderProps } from './types';

// Packs also carry QR codes for shoppers, which would each be reported as an unknown product.
const PRODUCT_CODES: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'itf14', 'code128', 'code39'],
};

function Viewfinder({ torch, onBarcode, onFailure }: ViewfinderProps) {
  return (
    <CameraView
      enableTorch={torch}
      barcodeScannerSettings={PRODUCT_CODES}
      onBarcodeScanned={({ data }) => onBarcode(data)}
      onMountError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const camera: Camera = {
  isAllowed: async () => (await SystemCamera.getCameraPermissionsAsync()).granted,
  askPermission: async () => (await SystemCamera.requestCameraPermissionsAsync()).granted,
  openSettings: () => Linking.openSettings(),
  Viewfinder,
};
