import { getOffer, verifyReceipt } from '@/src/api/billing';
import { ApiError } from '@/src/api/errors';
import { buyNumber } from '@/src/api/numbers';
import type { PhoneNumber } from '@/src/api/types';
import type { BillingService } from '@/src/services';

export function getErrorCode(error: unknown): string | null {
  return error instanceof ApiError ? error.code : null;
}

function isReceiptRejection(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 402 || error.status === 409);
}

/** Finishes `receipt` only after the server's verdict, so the store keeps it until then. */
async function redeemReceipt(billing: BillingService, receipt: string): Promise<void> {
  try {
    await verifyReceipt(receipt);
  } catch (error) {
    if (isReceiptRejection(error)) await billing.finishReceipt(receipt);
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

/** Presents the payment sheet only after the server has asked for payment, so a retry is safe. */
export async function purchaseNumber(billing: BillingService, e164: string): Promise<PhoneNumber> {
  await redeemUnverifiedReceipts(billing);
  try {
    return await buyNumber(e164);
  } catch (error) {
    if (getErrorCode(error) !== 'payment_required') throw error;
  }
  const { sku } = await getOffer();
  await redeemReceipt(billing, await billing.purchaseSubscription(sku));
  return buyNumber(e164);
}
