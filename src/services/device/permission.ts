import type { PermissionResponse } from 'expo';
import { Linking } from 'react-native';

import type { Permission, PermissionStatus } from '../types';

type PermissionCall = () => Promise<PermissionResponse>;

function getPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

export function createPermission(
  getPermission: PermissionCall,
  requestPermission: PermissionCall,
): Permission {
  return {
    getStatus: async () => getPermissionStatus(await getPermission()),
    request: async () => getPermissionStatus(await requestPermission()),
    openSettings: () => Linking.openSettings(),
  };
}
