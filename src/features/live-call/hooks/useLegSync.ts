import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { LIVE_LEGS_QUERY_KEY } from '@/src/api/calls';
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
  useQuery({ queryKey: LIVE_LEGS_QUERY_KEY, queryFn: () => syncLiveLegs(deviceId), staleTime: 0 });
  useSocketEvent('leg.updated', applyLegUpdate);
  useSocketEvent('call.updated', applyCallUpdate);
  useEffect(() => resetLiveCallStore, []);
}
