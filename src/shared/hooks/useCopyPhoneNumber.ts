import { formatPhoneNumber } from '@/src/shared/lib/phone-number';

import { useCopyText } from './useCopyText';

export function useCopyPhoneNumber(): (e164: string) => Promise<void> {
  const copyText = useCopyText('Number');
  return (e164) => copyText(formatPhoneNumber(e164));
}
