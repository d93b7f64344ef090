import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { ScannerAdapter } from './adapters';
import { toPermissionStatus } from './permissions';

// A nursery's existing labels use these symbologies besides QR.
const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['qr', 'code128', 'code39', 'ean13', 'ean8', 'upc_a', 'itf14', 'datamatrix'],
};

export const scanner: ScannerAdapter = {
  getPermission: async () => toPermissionStatus(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await Camera.requestCameraPermissionsAsync()),
  View: ({ onScan, isTorchOn }) => (
    <CameraView
      testID="camera"
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  ),
};
