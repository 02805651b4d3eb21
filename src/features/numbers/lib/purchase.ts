import { getOffer, verifyReceipt } from '@/src/api/billing';
import { ApiError, getErrorCode } from '@/src/api/errors';
import { BillingError, type BillingService } from '@/src/services';

function isReceiptRejection(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 402 || error.status === 409);
}

/** Finishes `receipt` only after the server's verdict, so the store keeps it until then. */
async function redeemReceipt(billing: BillingService, receipt: string): Promise<void> {
  try {
    await verifyReceipt(receipt);
  } catch (error) {
    const isFinal = isReceiptRejection(error) && getErrorCode(error) !== 'payment_pending';
    if (isFinal) await billing.finishReceipt(receipt);
    throw error;
  }
  await billing.finishReceipt(receipt);
}

/** Redeems the receipts that a crash or a lost connection left behind. */
export async function redeemUnverifiedReceipts(billing: BillingService): Promise<void> {
  for (const { receipt } of await billing.listUnverifiedReceipts()) {
    try {
      await redeemReceipt(billing, receipt);
    } catch (error) {
      if (!isReceiptRejection(error)) throw error;
    }
  }
}

/** Presents the payment sheet, unless a free slot is paid for or its payment is pending. */
async function payForSlot(billing: BillingService): Promise<void> {
  const offer = await getOffer();
  if (offer.isPending) throw new BillingError('pending');
  if (!offer.isPaid) await subscribeToSlot(billing, offer.sku);
}

export async function subscribeToSlot(billing: BillingService, sku: string): Promise<void> {
  await redeemReceipt(billing, await billing.purchaseSubscription(sku));
}

/**
 * Sends a `request` that needs a free paid slot. The payment sheet is presented only after the
 * server has asked for payment, so a retry is safe.
 */
export async function runPaidAction<Result>(
  billing: BillingService,
  request: () => Promise<Result>,
): Promise<Result> {
  await redeemUnverifiedReceipts(billing);
  try {
    return await request();
  } catch (error) {
    if (getErrorCode(error) !== 'payment_required') throw error;
  }
  await payForSlot(billing);
  return request();
}
