import { fireEvent, screen } from '@testing-library/react-native';
import { Camera, type PermissionResponse } from 'expo-camera';

import type { PermissionStatus } from '@/services/device/adapters';

/** Sets what the system answers when the production scanner asks for the camera. */
export function setCameraPermission(permission: Exclude<PermissionStatus, 'undetermined'>) {
  const granted = permission === 'granted';
  const response = {
    granted,
    canAskAgain: permission !== 'blocked',
    status: granted ? 'granted' : 'denied',
    expires: 'never',
  } as PermissionResponse;
  jest.spyOn(Camera, 'getCameraPermissionsAsync').mockResolvedValue(response);
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue(response);
}

export async function scanCode(text: string) {
  await fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { data: text });
}
