import { useQueryClient } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { useState } from 'react';

interface ImageFailure {
  /** Becomes false by itself when `source` gets a new signed URL. */
  hasFailed: boolean;
  reportFailure: () => void;
  retryLoad: () => void;
}

export function useImageFailure(source: ImageSource): ImageFailure {
  const queryClient = useQueryClient();
  const [failedUri, setFailedUri] = useState<string | undefined | null>(null);

  function retryLoad(): void {
    setFailedUri(null);
    // The signed URL may have expired, and the timeline supplies a new one.
    void queryClient.invalidateQueries({ queryKey: ['timeline'] });
  }

  return {
    hasFailed: failedUri === source.uri,
    reportFailure: () => setFailedUri(source.uri),
    retryLoad,
  };
}
