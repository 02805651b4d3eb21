import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { LIVE_LEGS_QUERY_KEY } from '@/src/api/calls';
import { useServices } from '@/src/services';
import { useSession } from '@/src/shared/hooks/useSession';
import { useSocketEvent } from '@/src/shared/hooks/useSocketEvent';

import {
  applyCallUpdate,
  applyLegUpdate,
  resetLiveCallStore,
  syncLiveLegs,
} from '../lib/live-call-store';

/** Keeps the member's legs current. The query runs at start, on foreground and on reconnect. */
export function useLegSync(): void {
  const { deviceId } = useSession();
  const { notifications } = useServices();
  const { refetch } = useQuery({
    queryKey: LIVE_LEGS_QUERY_KEY,
    queryFn: () => syncLiveLegs(deviceId),
    staleTime: 0,
  });
  useSocketEvent('leg.updated', applyLegUpdate);
  useSocketEvent('call.updated', applyCallUpdate);
  // The push is not shown in the foreground, so it must ring even if the socket missed the call.
  useEffect(
    () => notifications.addIncomingCallListener(() => void refetch()),
    [notifications, refetch],
  );
  useEffect(() => resetLiveCallStore, []);
}
