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
    async request() {
      // On Android even a request for a granted permission can send the app to the background.
      if ((await getPermission()).granted) return 'granted';
      return getPermissionStatus(await requestPermission());
    },
    openSettings: () => Linking.openSettings(),
  };
}
