import type { CallStep } from '@/src/api/calls';
import type { Call } from '@/src/api/types';
import { describeMenuChoice } from '@/src/features/live-call/lib/call-text';
import type { IconName } from '@/src/shared/ui/Icon';

interface StepDescription {
  icon: IconName;
  text: string;
}

/** Joins as "Maya", "Maya and June" or "Maya, June and Theo". Hermes has no `Intl.ListFormat`. */
function joinNames(names: string[]): string {
  return names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names.join('');
}

export function describeStep(step: CallStep, direction: Call['direction']): StepDescription {
  const { digits } = step;
  const names = joinNames(step.names);
  const subject = names || (direction === 'in' ? 'The caller' : 'They');

  switch (step.kind) {
    case 'called':
      return { icon: 'phone-incoming', text: `Called ${names}` };
    case 'blocked':
      return { icon: 'shield-check-outline', text: 'Blocked without ringing' };
    case 'heard_menu':
      return { icon: 'room-service-outline', text: `Heard the greeting for ${names}` };
    case 'pressed_key':
    case 'dialed_extension':
      return { icon: 'dialpad', text: describeMenuChoice(digits, names) };
    case 'unknown_entry':
      return { icon: 'help-circle-outline', text: `Entered ${digits}, which isn’t an option` };
    case 'no_entry':
      return { icon: 'timer-sand', text: 'Didn’t press a key' };
    case 'unavailable':
      return { icon: 'account-off-outline', text: `${names || 'The team'} wasn’t available` };
    case 'rang':
      return { icon: 'bell-ring-outline', text: `Rang ${names}` };
    case 'declined':
      return { icon: 'phone-cancel', text: `${subject} declined` };
    case 'no_answer':
      return { icon: 'phone-missed', text: 'Nobody answered' };
    case 'placed':
      return { icon: 'phone-outgoing', text: `${subject} placed the call` };
    case 'answered':
      return { icon: 'phone-check', text: `${subject} answered` };
    case 'failed':
      return { icon: 'phone-alert', text: 'The call couldn’t connect' };
    case 'started_transfer':
      return {
        icon: 'phone-forward-outline',
        text: `${step.names[0]} started a transfer to ${step.names[1]}`,
      };
    case 'cancelled_transfer':
      return { icon: 'phone-cancel', text: 'The transfer was cancelled' };
    case 'transferred':
      return { icon: 'phone-forward', text: `Transferred to ${names}` };
    case 'returned':
      return { icon: 'phone-return', text: `Returned to ${names}` };
    case 'sent_to_voicemail':
      return { icon: 'voicemail', text: 'Went to voicemail' };
    case 'left_voicemail':
      return { icon: 'message-processing-outline', text: 'Their voicemail was saved' };
    case 'sent_text':
      return { icon: 'message-text-outline', text: `Pressed ${digits} and was sent a text` };
    case 'cannot_text':
      return { icon: 'message-off-outline', text: `Pressed ${digits}, but can’t be texted` };
    case 'hung_up':
      return { icon: 'phone-hangup', text: `${subject} hung up` };
  }
}
