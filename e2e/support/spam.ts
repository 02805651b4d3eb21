import { callApi } from './api';
import { createCustomerNumber } from './texts';

/** Returns a new number that the carrier lists with `reportCount` reports, already synced. */
export async function createReportedNumber(reportCount: number): Promise<string> {
  const phoneNumber = createCustomerNumber();
  await callApi('POST', `/dev/spam-reports/${phoneNumber}/${reportCount}`);
  return phoneNumber;
}

export function markSpam(token: string, remotes: string[]): Promise<void> {
  return callApi('POST', '/blocked-numbers', { token, body: { remotes } });
}
