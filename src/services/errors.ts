/** A service failure whose `message` is written for the user. */
export class ServiceError extends Error {}

const BILLING_MESSAGES = {
  cancelled: 'The purchase was cancelled.',
  declined: 'Your payment was declined. Try another payment method.',
  pending: 'The store is still processing your payment.',
  unavailable: 'Purchases are unavailable in this version of Deskbell.',
};

export type BillingErrorReason = keyof typeof BILLING_MESSAGES;

export class BillingError extends ServiceError {
  constructor(readonly reason: BillingErrorReason) {
    super(BILLING_MESSAGES[reason]);
  }
}

export class VoiceUnavailableError extends ServiceError {
  constructor() {
    super('Call audio is unavailable in this version of Deskbell.');
  }
}
