import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/src/services';
import { useToast } from '@/src/shared/feedback/ToastProvider';

export function useShareFile(): UseMutationResult<void, Error, { url: string; fileName: string }> {
  const { files } = useServices();
  const showToast = useToast();

  return useMutation({
    mutationFn: ({ url, fileName }) => files.shareFile(url, fileName),
    onError: () =>
      showToast('We couldn’t download this. Check your connection and try again.', {
        tone: 'error',
      }),
  });
}
