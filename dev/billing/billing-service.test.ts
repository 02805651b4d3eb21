import { fakeBillingService, usePaymentSheetStore } from './billing-service';

function purchaseWithOutcome(outcome) {
  const purchase = fakeBillingService.purchaseSubscription('slot_1');
  usePaymentSheetStore.getState().closeSheet(outcome);
  return purchase;
}

test.each(['approve', 'decline'])('the receipt ends in the outcome %s', async (outcome) => {
  await expect(purchaseWithOutcome(outcome)).resolves.toMatch(
    new RegExp(`^slot_1:[0-9a-f-]{36}:${outcome}$`),
  );
});

test('dismissing the sheet cancels the purchase', async () => {
  await expect(purchaseWithOutcome(null)).rejects.toMatchObject({ reason: 'cancelled' });
});

test('a receipt is listed until it is finished', async () => {
  const receipt = await purchaseWithOutcome('approve');
  expect(await fakeBillingService.listUnverifiedReceipts()).toEqual([{ sku: 'slot_1', receipt }]);

  await fakeBillingService.finishReceipt(receipt);

  expect(await fakeBillingService.listUnverifiedReceipts()).toEqual([]);
});
