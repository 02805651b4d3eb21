export function buildSubscription(overrides = {}) {
  return {
    id: 'subscription-1',
    slot: 1,
    sku: 'number_slot_1',
    state: 'active',
    monthlyPrice: 499,
    currency: 'USD',
    periodEndsAt: '2027-02-11T17:00:00Z',
    graceEndsAt: null,
    number: { id: 'number-1', e164: '+14155550132', label: 'Main line', state: 'active' },
    ...overrides,
  };
}

export function buildInvoice(overrides = {}) {
  return {
    id: 'invoice-1',
    amount: 499,
    currency: 'USD',
    state: 'paid',
    failureReason: '',
    providerRef: 'transaction-1',
    e164: '+14155550132',
    createdAt: '2027-01-11T17:00:00Z',
    ...overrides,
  };
}
