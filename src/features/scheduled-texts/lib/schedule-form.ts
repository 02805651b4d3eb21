import { boolean, date, object, type InferType } from 'yup';

import { textBodySchema } from '@/src/features/conversation/lib/text-body';

export const MAX_SCHEDULE_DAY_COUNT = 365;

export const scheduleSchema = object({
  body: textBodySchema,
  sendAt: date()
    .required()
    .test('future', 'Choose a time in the future.', (sendAt) => sendAt.getTime() > Date.now()),
  sendsRegardless: boolean().required(),
});

export type ScheduleValues = InferType<typeof scheduleSchema>;
