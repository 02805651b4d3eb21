import { useQueryClient } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { useState } from 'react';

import { TIMELINES_QUERY_KEY } from '@/src/api/timeline';
import { useIsConnected } from '@/src/stores/connection-store';

interface ImageFailure {
  /** Becomes false by itself when `source` gets a new signed URL or the connection returns. */
  hasFailed: boolean;
  reportFailure: () => void;
  retryLoad: () => void;
}

export function useImageFailure(source: ImageSource): ImageFailure {
  const queryClient = useQueryClient();
  const isConnected = useIsConnected();
  const attemptKey = `${isConnected}:${source.uri}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);

  function retryLoad(): void {
    setFailedAttemptKey(null);
    // The signed URL may have expired, and the timeline supplies a new one.
    void queryClient.invalidateQueries({ queryKey: TIMELINES_QUERY_KEY });
  }

  return {
    hasFailed: failedAttemptKey === attemptKey,
    reportFailure: () => setFailedAttemptKey(attemptKey),
    retryLoad,
  };
}
