import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { BillingBar } from '@/src/features/billing/components/BillingBar';
import { BillingController } from '@/src/features/billing/components/BillingController';
import { CallCacheUpdater } from '@/src/features/calls/components/CallCacheUpdater';
import { ChecklistSync } from '@/src/features/checklist/components/ChecklistSync';
import { TimelineSync } from '@/src/features/conversation/components/TimelineSync';
import { InboxController } from '@/src/features/inbox/components/InboxController';
import { LiveCallController } from '@/src/features/live-call/components/LiveCallController';
import { ReturnToCallBar } from '@/src/features/live-call/components/ReturnToCallBar';
import { MemoController } from '@/src/features/memos/components/MemoController';
import { MemoPrompt } from '@/src/features/memos/components/MemoPrompt';
import { RejectedMemosBar } from '@/src/features/memos/components/RejectedMemosBar';
import { ScheduleCacheUpdater } from '@/src/features/scheduled-texts/components/ScheduleCacheUpdater';
import { NotificationTapHandler } from '@/src/features/shell/components/NotificationTapHandler';
import { SnapshotSync } from '@/src/features/shell/components/SnapshotSync';
import { RealtimeProvider } from '@/src/providers/RealtimeProvider';
import { usePushRegistration } from '@/src/providers/usePushRegistration';
import { ConnectionBar } from '@/src/shared/components/ConnectionBar';
import { useIsOwner } from '@/src/shared/hooks/useSession';
import { ScreenBannerProvider } from '@/src/shared/layout/ScreenBanners';

// A screen opened by a link or a notification has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout(): ReactElement {
  const isOwner = useIsOwner();
  usePushRegistration();

  return (
    <RealtimeProvider>
      <ScreenBannerProvider
        banners={
          <>
            <ConnectionBar />
            <ReturnToCallBar />
            <BillingBar />
            <RejectedMemosBar />
            <MemoPrompt />
          </>
        }
      >
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="dialpad" options={{ animation: 'slide_from_bottom' }} />
          <Stack.Screen name="live-call" options={{ animation: 'fade', gestureEnabled: false }} />
          <Stack.Protected guard={isOwner}>
            <Stack.Screen name="(owner)" />
          </Stack.Protected>
        </Stack>
      </ScreenBannerProvider>
      <CallCacheUpdater />
      <ChecklistSync />
      <SnapshotSync />
      <TimelineSync />
      <ScheduleCacheUpdater />
      <LiveCallController />
      <InboxController />
      <MemoController />
      {isOwner && <BillingController />}
      <NotificationTapHandler />
    </RealtimeProvider>
  );
}
