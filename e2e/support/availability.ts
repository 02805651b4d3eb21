import type { Locator, Page } from '@playwright/test';

import type { components } from '../../src/api/schema';

import { callApi } from './api';

type ScheduleRow = components['schemas']['ScheduleRowRequest'];

export function saveSchedule(token: string, rows: ScheduleRow[]): Promise<void> {
  return callApi('PUT', '/session/schedule', { token, body: { rows } });
}

/** Runs beat's schedule task on a worker whose clock reads `now`, for the business of `token`. */
export function evaluateSchedulesAt(token: string, now: Date): Promise<void> {
  return callApi('POST', '/dev/schedule-clock', { token, body: { now } });
}

export function getStatusCard(phone: Page): Locator {
  return phone.getByRole('switch', { name: /^You’re (online|offline)/ });
}
