/** @import { StoreAction, StoreSubscription } from './types' */
import { callApi } from './api.js';
import {
  createButton,
  createElement,
  createRowText,
  getElement,
  renderList,
  runAction,
} from './dom.js';
import { getMode, setMode } from './mode.js';

/** @type {Record<StoreAction, [label: string, variant: 'tonal' | 'destructive']>} */
const ACTION_BUTTONS = {
  renew: ['Renew', 'tonal'],
  fail_renewal: ['Fail the renewal', 'destructive'],
  skip_grace_period: ['Skip past the grace period', 'destructive'],
  pay: ['Pay again', 'tonal'],
  cancel: ['Cancel', 'destructive'],
  undo_cancellation: ['Undo the cancellation', 'tonal'],
  skip_period: ['Skip to the period’s end', 'destructive'],
  refund: ['Refund', 'destructive'],
  approve_payment: ['Approve the payment', 'tonal'],
  decline_payment: ['Decline the payment', 'destructive'],
};

/** @type {Record<StoreSubscription['state'], string>} */
const STATE_LABELS = {
  pending: 'Pending',
  active: 'Active',
  cancelled: 'Cancelled',
  past_due: 'Grace period',
  unpaid: 'Unpaid',
  expired: 'Ended',
  refunded: 'Refunded',
};

const list = createElement('ul', { className: 'stack', ariaLabel: 'Subscriptions' });
getElement('store-panel').append(list);
// The app's link to the store opens this address.
if (location.hash === '#store') setMode('store');

export async function refreshStore() {
  if (getMode() !== 'store') return;
  /** @type {StoreSubscription[]} */
  const subscriptions = await callApi('GET', '/dev/subscriptions');
  renderList(list, subscriptions, createCard, 'Buy a number in the app to see its subscription.');
}

/** @param {StoreSubscription} subscription */
function createCard({ id, businessName, slot, formattedNumber, state, periodEndsAt, actions }) {
  const title = formattedNumber ?? 'No number';
  const details = [businessName, `Subscription ${slot}`];
  if (periodEndsAt && (state === 'active' || state === 'cancelled')) {
    const date = new Date(periodEndsAt).toLocaleDateString('en-US', { dateStyle: 'medium' });
    details.push(`Paid until ${date}`);
  }
  const error = createElement('p', { className: 'error', role: 'alert' });
  const buttons = actions.map((action) =>
    createButton(...ACTION_BUTTONS[action], () =>
      runAction(error, () => callApi('POST', `/dev/subscriptions/${id}/actions`, { action })),
    ),
  );
  return createElement(
    'li',
    { className: 'card stack', ariaLabel: title },
    createElement(
      'div',
      { className: 'subscription-heading' },
      createRowText(title, details.join(' · ')),
      createElement('span', { className: `subscription-state ${state}` }, STATE_LABELS[state]),
    ),
    createElement('div', { className: 'chips' }, ...buttons),
    error,
  );
}
