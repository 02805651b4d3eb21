import { getErrorMessage } from '@/src/api/errors';
import { useToast } from '@/src/shared/feedback/ToastProvider';

/** Returns a function that shows the user's message for `error` in an error toast. */
export function useErrorToast(): (error: Error) => void {
  const showToast = useToast();
  return (error) => showToast(getErrorMessage(error), { tone: 'error' });
}
