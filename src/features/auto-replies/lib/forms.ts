import { boolean, object } from 'yup';

import { optionalTextBodySchema, textBodySchema } from '@/src/features/conversation/lib/text-body';

const autoReplySchema = object({
  isEnabled: boolean().required(),
  body: optionalTextBodySchema.when('isEnabled', { is: true, then: () => textBodySchema }),
});

export const autoRepliesSchema = object({ missedCall: autoReplySchema, away: autoReplySchema });
