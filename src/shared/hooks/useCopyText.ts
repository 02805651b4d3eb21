import { setStringAsync } from 'expo-clipboard';

import { useToast } from '@/src/shared/feedback/ToastProvider';

/** `subject` names the copied value in the toast: "Number" gives "Number copied". */
export function useCopyText(subject: string): (text: string) => Promise<void> {
  const showToast = useToast();
  return async (text) => {
    if (await setStringAsync(text)) showToast(`${subject} copied`);
    else showToast(`We couldn’t copy the ${subject.toLowerCase()}`, { tone: 'error' });
  };
}
