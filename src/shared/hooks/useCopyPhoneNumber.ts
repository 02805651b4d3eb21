import { setStringAsync } from 'expo-clipboard';

import { useToast } from '@/src/shared/feedback/ToastProvider';
import { formatPhoneNumber } from '@/src/shared/lib/phone-number';

export function useCopyPhoneNumber(): (e164: string) => Promise<void> {
  const showToast = useToast();
  return async (e164) => {
    if (await setStringAsync(formatPhoneNumber(e164))) showToast('Number copied');
    else showToast('We couldn’t copy the number', { tone: 'error' });
  };
}
