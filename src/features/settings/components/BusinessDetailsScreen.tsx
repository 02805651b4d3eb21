import { yupResolver } from '@hookform/resolvers/yup';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { updateBusinessProfile, updateCachedBusiness } from '@/src/api/profiles';
import { TimeZoneField } from '@/src/features/onboarding/components/TimeZoneField';
import { businessSchema, type BusinessValues } from '@/src/features/onboarding/lib/profile-forms';
import { Banner } from '@/src/shared/feedback/Banner';
import { FormTextField } from '@/src/shared/forms/FormTextField';
import { useBusiness } from '@/src/shared/hooks/useSession';
import { pickDirtyValues } from '@/src/shared/lib/dirty-values';

import { SettingsForm } from './SettingsForm';

export function BusinessDetailsScreen(): ReactElement {
  const queryClient = useQueryClient();
  const { name, timeZone } = useBusiness();
  const form = useForm({
    resolver: yupResolver(businessSchema),
    values: { name, timeZone },
    resetOptions: { keepDirtyValues: true },
  });
  const { dirtyFields } = useFormState({ control: form.control });

  async function saveDetails(values: BusinessValues): Promise<void> {
    // An unedited field is omitted, so that a change made on another phone meanwhile stays.
    const business = await updateBusinessProfile(pickDirtyValues(values, dirtyFields));
    updateCachedBusiness(queryClient, business);
  }

  return (
    <SettingsForm
      title="Business details"
      submitLabel="Save details"
      form={form}
      onSave={saveDetails}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Business name"
        hint="Greetings you’ve recorded and replies you’ve written don’t change with it."
        icon="storefront-outline"
        textContentType="organizationName"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <TimeZoneField hint="Everyone’s weekly schedule follows this time zone." />
      {dirtyFields.timeZone && (
        <Banner
          tone="primary"
          icon="clock-outline"
          title="Schedules move with it"
          message="Hours that start at 9:00 AM will start at 9:00 AM in the new time zone. Scheduled texts still go out at the moment you chose."
        />
      )}
    </SettingsForm>
  );
}
