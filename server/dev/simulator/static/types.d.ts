/** The payloads of server/dev/simulator/payloads.py. */

export interface Playback {
  id: string;
  kind:
    'greeting' | 'menu' | 'voicemail' | 'beep' | 'text_sent' | 'ringback' | 'hold' | 'recording';
  url: string;
}

/** A call as its outside party experiences it. `id` is the id of that party's leg. */
export interface OutsideCall {
  id: string;
  kind: 'inbound' | 'outbound';
  state: 'ringing' | 'answered' | 'ended';
  fromNumber: string;
  toNumber: string;
  businessName: string | null;
  businessNumberLabel: string;
  outsideNumberLabel: string;
  playback: Playback | null;
  isRecording: boolean;
  pressedDigits: string;
  receivedDigits: string;
  menuOptions: { key: string; name: string }[];
  ringingNames: string[];
  connectedName: string | null;
  isBridged: boolean;
}

export interface BusinessNumber {
  e164: string;
  numberLabel: string;
  label: string;
  businessName: string;
}

export interface Push {
  title: string;
  body: string;
  recipientName: string | null;
  sentAt: string;
}

export type FaultName =
  | 'refuse'
  | 'refuse_temporarily'
  | 'stall'
  | 'stall_after'
  | 'duplicate'
  | 'reorder'
  | 'drop'
  | 'delay';

export interface Fault {
  method: string;
  fault: FaultName;
  phoneNumber: string;
}

export interface FaultOption {
  method: string;
  faults: FaultName[];
}

export interface Overview {
  numbers: BusinessNumber[];
  outboundCalls: OutsideCall[];
  pushes: Push[];
  faults: Fault[];
  faultOptions: FaultOption[];
}

export interface SignInCode {
  email: string;
  code: string;
}

export type DeliveryOutcome =
  'delivered' | 'no_receipt' | 'landline' | 'carrier_blocked' | 'unreachable';

export interface ThreadFile {
  url: string;
  name: string;
  isImage: boolean;
}

export interface ThreadText {
  id: string;
  /** From the sender's side: the business's texts are "received". */
  direction: 'sent' | 'received';
  body: string;
  files: ThreadFile[];
  sentAt: string;
}

export interface Thread {
  outcome: DeliveryOutcome;
  texts: ThreadText[];
}

export interface OpenPort {
  id: string;
  numberLabel: string;
  carrier: string;
  holderName: string;
  state: 'submitted' | 'in_review' | 'approved';
}

export type StoreAction =
  | 'renew'
  | 'fail_renewal'
  | 'skip_grace_period'
  | 'pay'
  | 'cancel'
  | 'undo_cancellation'
  | 'skip_period'
  | 'refund'
  | 'approve_payment'
  | 'decline_payment';

export interface StoreSubscription {
  id: string;
  businessName: string;
  slot: number;
  formattedNumber: string | null;
  state: 'pending' | 'active' | 'cancelled' | 'past_due' | 'unpaid' | 'expired' | 'refunded';
  periodEndsAt: string | null;
  actions: StoreAction[];
}
