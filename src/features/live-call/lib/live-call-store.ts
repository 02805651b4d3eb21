import { create } from 'zustand';

import { declineCall, hangUpCall, listLiveLegs, type CallLeg } from '@/src/api/calls';
import type { Call } from '@/src/api/types';

import { isLegOnDevice, mergeCall, mergeLeg, type LegsById } from './legs';

interface MediaState {
  isMuted: boolean;
  isSpeakerOn: boolean;
  isReconnecting: boolean;
  sentDigits: string;
}

interface LiveCallState extends MediaState {
  /** Ended legs are kept, so that a late update cannot make one ring again. */
  legs: LegsById;
  /** Legs that the user declined or hung up on this device. */
  closedLegIds: string[];
}

export const INITIAL_MEDIA_STATE: MediaState = {
  isMuted: false,
  isSpeakerOn: false,
  isReconnecting: false,
  sentDigits: '',
};

export const useLiveCallStore = create<LiveCallState>(() => ({
  ...INITIAL_MEDIA_STATE,
  legs: {},
  closedLegIds: [],
}));

export function resetLiveCallStore(): void {
  useLiveCallStore.setState(useLiveCallStore.getInitialState());
}

export function applyLegUpdate(leg: CallLeg): void {
  useLiveCallStore.setState(({ legs }) => ({ legs: mergeLeg(legs, leg) }));
}

export function applyCallUpdate(call: Call): void {
  useLiveCallStore.setState(({ legs }) => ({ legs: mergeCall(legs, call) }));
}

/** Ends a leg on this device only. It has no effect on a leg that has already ended. */
export function markLegEnded(legId: string, endReason: CallLeg['endReason']): void {
  const leg = useLiveCallStore.getState().legs[legId];
  if (leg && leg.state !== 'ended') applyLegUpdate({ ...leg, state: 'ended', endReason });
}

/** A failure needs no report: `syncLiveLegs` repeats the request while the leg is still live. */
function requestLegEnd(leg: CallLeg, deviceId: string): void {
  // Unlike hanging up, declining leaves a call that the member's other device has answered.
  const sendRequest = isLegOnDevice(leg, deviceId) ? hangUpCall : declineCall;
  sendRequest(leg.call.id).catch(() => {});
}

/** Ends the leg on this device at once, which stops its ringing or media, and tells the server. */
export function closeLeg(leg: CallLeg, deviceId: string, endReason: CallLeg['endReason']): void {
  useLiveCallStore.setState(({ closedLegIds }) => ({ closedLegIds: [...closedLegIds, leg.id] }));
  markLegEnded(leg.id, endReason);
  requestLegEnd(leg, deviceId);
}

/** Reconciles the store with the server's live legs, which it returns. */
export async function syncLiveLegs(deviceId: string): Promise<CallLeg[]> {
  // A leg that arrives during the request may be newer than the response.
  const knownLegIds = Object.keys(useLiveCallStore.getState().legs);
  const liveLegs = await listLiveLegs();

  for (const legId of knownLegIds) {
    if (!liveLegs.some((leg) => leg.id === legId)) markLegEnded(legId, null);
  }
  for (const leg of liveLegs) {
    applyLegUpdate(leg);
    if (useLiveCallStore.getState().closedLegIds.includes(leg.id)) requestLegEnd(leg, deviceId);
  }
  return liveLegs;
}
