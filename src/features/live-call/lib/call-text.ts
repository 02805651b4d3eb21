import type { CallLeg } from '@/src/api/calls';
import type { Call } from '@/src/api/types';
import { getFirstName } from '@/src/shared/lib/names';
import { formatPhoneNumber } from '@/src/shared/lib/phone-number';
import { describeRemoteParty } from '@/src/shared/lib/remote-party';

/** Returns a contact's first name, or else the remote party's number. */
export function getShortRemoteName(call: Call): string {
  return call.contact ? getFirstName(call.contact.name) : describeRemoteParty(call).name;
}

export function getTransferrerName(call: Call): string {
  return call.memberName === null ? 'A teammate' : getFirstName(call.memberName);
}

export function describeBusinessNumber(call: Call): string {
  const verb = call.direction === 'in' ? 'Called' : 'Calling from';
  return `${verb} ${formatPhoneNumber(call.numberE164)}`;
}

/** `digits` is a menu key when it has one digit, and otherwise an extension. */
export function describeMenuChoice(digits: string, routeName: string): string {
  const action = digits.length === 1 ? `Pressed ${digits}` : `Dialed extension ${digits}`;
  return routeName ? `${action} for ${routeName}` : action;
}

function describeTransferOutcome(call: Call, memberId: string): string {
  if (call.memberId !== memberId && call.memberName !== null) {
    return `Transferred to ${call.memberName}`;
  }
  if (call.transfer) return 'Returning to you…';
  return call.endedAt === null ? 'Sent to voicemail' : 'Call ended';
}

/** Says why `leg` no longer rings or is no longer connected on the device `deviceId`. */
export function describeOutcome(leg: CallLeg, deviceId: string, memberId: string): string {
  if (leg.deviceId !== null && leg.deviceId !== deviceId) return 'Answered on your other phone';
  switch (leg.endReason) {
    case 'answered_elsewhere':
      return `${leg.call.memberName ?? 'A teammate'} answered`;
    case 'transferred':
      return describeTransferOutcome(leg.call, memberId);
    case 'declined':
      return 'Call declined';
    case 'failed':
      return 'Call failed';
    case 'hung_up':
      return 'Call ended';
    default:
      if (leg.call.direction === 'out' && leg.call.answeredAt === null) return 'No answer';
      return leg.deviceId === null && leg.endReason !== null ? 'Missed call' : 'Call ended';
  }
}
