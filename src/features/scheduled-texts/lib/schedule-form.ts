import { boolean, date, object, string, type InferType } from 'yup';

import { MAX_TEXT_LENGTH } from '@/src/features/conversation/lib/text-length';

export const MAX_SCHEDULE_DAY_COUNT = 365;

export const scheduleSchema = object({
  body: string()
    .trim()
    .required('Write a text.')
    .max(MAX_TEXT_LENGTH, `Use ${MAX_TEXT_LENGTH.toLocaleString('en-US')} characters or fewer.`),
  sendAt: date()
    .required()
    .test('future', 'Choose a time in the future.', (sendAt) => sendAt.getTime() > Date.now()),
  sendsRegardless: boolean().required(),
});

export type ScheduleValues = InferType<typeof scheduleSchema>;
