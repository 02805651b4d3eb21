import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { acceptInvitation, declineInvitation } from '@/src/api/onboarding';
import type { Schemas } from '@/src/api/types';
import { useConfirm } from '@/src/shared/feedback/DialogProvider';
import { useErrorToast } from '@/src/shared/hooks/useErrorToast';
import { useSession, useSetSession } from '@/src/shared/hooks/useSession';
import { PageIntro } from '@/src/shared/layout/PageIntro';
import { Screen } from '@/src/shared/layout/Screen';
import { isLongName } from '@/src/shared/lib/names';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import { IconTile } from '@/src/shared/ui/IconTile';
import { Text } from '@/src/shared/ui/Text';
import { spacing } from '@/src/theme';

import { useRefreshSession } from '../hooks/useRefreshSession';
import { SignedInNotice } from './SignedInNotice';

export function InvitationScreen({
  invitation,
}: {
  invitation: Schemas['Invitation'];
}): ReactElement {
  const hasMoreInvitations = useSession().invitations.length > 1;
  const setSession = useSetSession();
  const refreshSession = useRefreshSession();
  const confirm = useConfirm();
  const showErrorToast = useErrorToast();

  function handleError(error: Error): void {
    showErrorToast(error);
    void refreshSession();
  }
  const accept = useMutation({
    mutationFn: acceptInvitation,
    onSuccess: (session) => setSession(session),
    onError: handleError,
  });
  const decline = useMutation({
    mutationFn: declineInvitation,
    onSuccess: (session) => setSession(session),
    onError: handleError,
  });

  async function confirmDecline(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Decline this invitation?',
      message: `To join ${invitation.businessName} later, you’ll need a new one.`,
      confirmLabel: 'Decline',
      destructive: true,
    });
    if (isConfirmed) decline.mutate(invitation.id);
  }

  return (
    <Screen
      back="none"
      onRefresh={refreshSession}
      contentStyle={styles.content}
      footer={
        <>
          <Button
            label="Join"
            loading={accept.isPending}
            disabled={decline.isPending}
            onPress={() => accept.mutate(invitation.id)}
          />
          <Button
            label={
              hasMoreInvitations
                ? 'Decline and see my next invitation'
                : 'Decline and create my own business'
            }
            variant="text"
            loading={decline.isPending}
            disabled={accept.isPending}
            onPress={confirmDecline}
          />
        </>
      }
    >
      <PageIntro title="You’re invited">
        Join to answer business calls on this phone. Your personal number stays private.
      </PageIntro>
      <Card variant="brand" style={styles.card}>
        <IconTile icon="storefront-outline" tone="accent" size={48} />
        <View style={styles.names}>
          <Text variant={isLongName(invitation.businessName) ? 'heading' : 'title'} color="onBrand">
            {invitation.businessName}
          </Text>
          <Text color="onBrandSecondary">
            {invitation.displayName} · Ext. {invitation.extension}
          </Text>
        </View>
      </Card>
      <Text variant="detail" color="textSecondary">
        You’ll start online. Go offline with one tap whenever you don’t want calls.
      </Text>
      <SignedInNotice />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xxxl },
  card: { gap: spacing.lg },
  names: { gap: spacing.xs },
});
