import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { getSession } from '@/src/api/session';
import { Banner } from '@/src/shared/feedback/Banner';
import { useToast } from '@/src/shared/feedback/ToastProvider';
import { FormTextField } from '@/src/shared/forms/FormTextField';
import { useErrorToast } from '@/src/shared/hooks/useErrorToast';
import { useSetSession } from '@/src/shared/hooks/useSession';
import { PageIntro } from '@/src/shared/layout/PageIntro';
import { Screen } from '@/src/shared/layout/Screen';
import { Button } from '@/src/shared/ui/Button';

import type { OnboardingValues } from './OnboardingFormProvider';
import { ONBOARDING_STEP_COUNT, OnboardingHeader } from './OnboardingHeader';
import { SignedInNotice } from './SignedInNotice';

export function OwnerNameScreen(): ReactElement {
  const form = useFormContext<OnboardingValues>();
  const setSession = useSetSession();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const checkInvitations = useMutation({
    mutationFn: getSession,
    onSuccess: (session) => {
      setSession(session);
      if (session.invitations.length === 0) showToast('No invitation yet', { tone: 'info' });
    },
    onError: showErrorToast,
  });

  async function openNextStep(): Promise<void> {
    if (await form.trigger('ownerName', { shouldFocus: true })) router.navigate('/new-business');
  }

  return (
    <Screen
      header={<OnboardingHeader step={1} stepCount={ONBOARDING_STEP_COUNT} />}
      footer={<Button label="Continue" onPress={openNextStep} />}
    >
      <PageIntro title="Welcome! What’s your name?">
        Your team sees it on calls and in the app.
      </PageIntro>
      <FormTextField
        control={form.control}
        name="ownerName"
        label="Your name"
        icon="account-outline"
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={openNextStep}
      />
      <Banner
        tone="primary"
        icon="account-group-outline"
        title="Joining a team?"
        message="Ask the owner to invite the email you signed in with."
        action={{ label: 'Check for an invitation', onPress: checkInvitations.mutate }}
      />
      <SignedInNotice />
    </Screen>
  );
}
