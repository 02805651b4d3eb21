import { useMutation } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';

import { createBusiness } from '@/src/api/onboarding';
import { Banner } from '@/src/shared/feedback/Banner';
import { FormTextField } from '@/src/shared/forms/FormTextField';
import { useSetSession } from '@/src/shared/hooks/useSession';
import { PageIntro } from '@/src/shared/layout/PageIntro';
import { Screen } from '@/src/shared/layout/Screen';
import { navigateBack } from '@/src/shared/layout/StackHeader';
import { applyServerErrors } from '@/src/shared/lib/server-errors';
import { Button } from '@/src/shared/ui/Button';

import { useRefreshSession } from '../hooks/useRefreshSession';
import type { OnboardingValues } from './OnboardingFormProvider';
import { ONBOARDING_STEP_COUNT, OnboardingHeader } from './OnboardingHeader';
import { TimeZoneField } from './TimeZoneField';

export function NewBusinessScreen(): ReactElement {
  const form = useFormContext<OnboardingValues>();
  const { errors } = useFormState<OnboardingValues>();
  const setSession = useSetSession();
  const refreshSession = useRefreshSession();
  const create = useMutation({
    mutationFn: createBusiness,
    onSuccess: (session) => setSession(session, '/numbers/start'),
    onError: (error) => {
      applyServerErrors(form, error);
      // An earlier request whose response was lost may have created the business.
      void refreshSession();
    },
  });
  const formError = errors.root?.message ?? errors.ownerName?.message;

  if (!form.getValues('ownerName')) return <Redirect href="/onboarding" />;
  return (
    <Screen
      header={<OnboardingHeader step={2} stepCount={ONBOARDING_STEP_COUNT} onBack={navigateBack} />}
      footer={
        <Button
          label="Create business"
          loading={create.isPending}
          onPress={form.handleSubmit((values) => create.mutate(values))}
        />
      }
    >
      <PageIntro title="Tell us about your business">
        Your team sees its name in invitations, and we suggest it for your greeting.
      </PageIntro>
      <FormTextField
        control={form.control}
        name="name"
        label="Business name"
        icon="storefront-outline"
        textContentType="organizationName"
        autoCapitalize="words"
        autoFocus
        enterKeyHint="done"
      />
      <TimeZoneField />
      {!!formError && <Banner tone="error" message={formError} />}
    </Screen>
  );
}
