import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';

const APP_STORE_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_STORE_URL = 'https://play.google.com/store/account/subscriptions';

function getSubscriptionsUrl(sku?: string): string {
  // The App Store has no link to one subscription.
  if (Platform.OS === 'ios') return APP_STORE_URL;
  if (!sku) return PLAY_STORE_URL;
  return `${PLAY_STORE_URL}?sku=${sku}&package=${Constants.expoConfig?.android?.package}`;
}

export async function openStoreSubscriptions(sku?: string): Promise<void> {
  await Linking.openURL(getSubscriptionsUrl(sku));
}
