/** @import { Overview } from './types' */
import { callApi } from './api.js';
import { refreshCall, setUpCallScreen } from './call-screen.js';
import { renderNumbers, setUpDialForm } from './dial-form.js';
import { setUpComposer } from './composer.js';
import { getElement } from './dom.js';
import { renderFaults, setUpFaultForm } from './faults.js';
import { setUpModeSwitch } from './mode.js';
import { renderPushes, renderSignInCodes } from './notifications.js';
import { renderOutboundCalls } from './outbound-calls.js';
import { refreshPorts } from './ports.js';
import { refreshStore } from './store.js';
import { refreshThread, renderRecipients, setUpThread } from './thread.js';

const CALL_POLL_INTERVAL_MS = 250;
const THREAD_POLL_INTERVAL_MS = 500;
const OVERVIEW_POLL_INTERVAL_MS = 750;

/** @type {Set<() => Promise<void>>} */
const failingRefreshes = new Set();

async function refreshOverview() {
  /** @type {Overview} */
  const overview = await callApi('GET', '/dev/overview');
  renderNumbers(overview.numbers);
  renderRecipients(overview.numbers);
  renderOutboundCalls(overview.outboundCalls);
  renderPushes(overview.pushes);
  renderFaults(overview);
  renderSignInCodes(await callApi('GET', '/dev/sign-in-codes'));
}

/**
 * @param {() => Promise<void>} refresh
 * @param {number} intervalMs
 */
async function pollServer(refresh, intervalMs) {
  try {
    await refresh();
    failingRefreshes.delete(refresh);
  } catch {
    failingRefreshes.add(refresh);
  }
  getElement('connection-banner').hidden = failingRefreshes.size === 0;
  setTimeout(pollServer, intervalMs, refresh, intervalMs);
}

setUpModeSwitch();
setUpThread();
setUpComposer();
setUpDialForm();
setUpCallScreen();
setUpFaultForm();
void pollServer(refreshCall, CALL_POLL_INTERVAL_MS);
void pollServer(refreshThread, THREAD_POLL_INTERVAL_MS);
void pollServer(refreshOverview, OVERVIEW_POLL_INTERVAL_MS);
void pollServer(refreshPorts, OVERVIEW_POLL_INTERVAL_MS);
void pollServer(refreshStore, OVERVIEW_POLL_INTERVAL_MS);
