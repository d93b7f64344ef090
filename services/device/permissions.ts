import type { PermissionStatus } from './adapters';

export function toPermissionStatus(response: {
  granted: boolean;
  canAskAgain: boolean;
  status: string;
}): PermissionStatus {
  if (response.granted) return 'granted';
  if (response.status === 'undetermined') return 'undetermined';
  return response.canAskAgain ? 'denied' : 'blocked';
}
