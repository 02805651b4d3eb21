import { buildErrorResponse, buildNetworkFailure } from '@/test/fake-server';
import { createFakeServices } from '@/test/fake-services';
import { renderApp } from '@/test/render-app';

test.each([
  ['finished once it is verified', undefined, 1],
  ['kept while pending', buildErrorResponse(402, 'Pending.', { code: 'payment_pending' }), 0],
  ['kept while offline', buildNetworkFailure(), 0],
])('at launch, a receipt left by a crash is %s', async (_outcome, response, expectedCount) => {
  const services = createFakeServices();
  services.billing.listUnverifiedReceipts.mockResolvedValue([{ sku: 'slot', receipt: 'receipt' }]);

  await renderApp('/calls', { services, responses: { 'POST /billing/receipts': response } });

  expect(services.billing.finishReceipt).toHaveBeenCalledTimes(expectedCount);
});
