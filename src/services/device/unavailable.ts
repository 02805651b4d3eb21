import { BillingError, VoiceUnavailableError } from '../errors';
import type { BillingService, VoiceClient } from '../types';
import { openStoreSubscriptions } from './store-links';

const rejectVoiceRequest = (): Promise<never> => Promise.reject(new VoiceUnavailableError());

/** Used until a carrier's media SDK is integrated. No leg can connect, so none needs closing. */
export const unavailableVoiceClient: VoiceClient = {
  connectLeg: rejectVoiceRequest,
  setMuted: rejectVoiceRequest,
  setAudioRoute: rejectVoiceRequest,
  disconnectLeg: () => Promise.resolve(),
  addMediaStateListener: () => () => {},
};

/** Used until store billing is integrated. No purchase can start, so no receipt exists. */
export const unavailableBillingService: BillingService = {
  purchaseSubscription: () => Promise.reject(new BillingError('unavailable')),
  finishReceipt: () => Promise.reject(new BillingError('unavailable')),
  listUnverifiedReceipts: () => Promise.resolve([]),
  openSubscriptionManagement: openStoreSubscriptions,
};
