import type { CallLeg } from '@/src/api/calls';
import type { Call } from '@/src/api/types';

export type LegsById = Record<string, CallLeg>;

const STATE_ORDER: CallLeg['state'][] = ['ringing', 'connecting', 'connected', 'ended'];

function getNewerCall(current: Call, update: Call): Call {
  return update.version >= current.version ? update : current;
}

/**
 * Responses and socket events arrive in any order and may repeat, so a leg's state only moves
 * forward and its call keeps the highest `version`.
 */
export function mergeLeg(legs: LegsById, update: CallLeg): LegsById {
  const current = legs[update.id] ?? update;
  const isStale = STATE_ORDER.indexOf(update.state) < STATE_ORDER.indexOf(current.state);
  const call = getNewerCall(current.call, update.call);
  return { ...legs, [update.id]: { ...(isStale ? current : update), call } };
}

export function mergeCall(legs: LegsById, call: Call): LegsById {
  return Object.values(legs)
    .filter((leg) => leg.call.id === call.id)
    .reduce((mergedLegs, leg) => mergeLeg(mergedLegs, { ...leg, call }), legs);
}

export function isLegOnDevice(leg: CallLeg, deviceId: string): boolean {
  return leg.deviceId === deviceId && (leg.state === 'connecting' || leg.state === 'connected');
}

/** Returns the leg that this device is on, or else the oldest ringing one. */
export function selectCurrentLeg(legs: LegsById, deviceId: string): CallLeg | undefined {
  const oldestFirst = Object.values(legs).sort(
    (first, second) =>
      Date.parse(first.call.startedAt) - Date.parse(second.call.startedAt) ||
      first.id.localeCompare(second.id),
  );
  return (
    oldestFirst.find((leg) => isLegOnDevice(leg, deviceId)) ??
    oldestFirst.find((leg) => leg.state === 'ringing')
  );
}
