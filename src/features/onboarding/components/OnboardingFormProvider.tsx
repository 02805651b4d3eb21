import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import type { InferType } from 'yup';

import { businessSchema, ownNameSchema } from '../lib/profile-forms';
import { getDeviceTimeZone } from '../lib/time-zones';

const onboardingSchema = businessSchema.shape({ ownerName: ownNameSchema });

export type OnboardingValues = InferType<typeof onboardingSchema>;

/** Holds one form above the steps, so going back loses nothing. */
export function OnboardingFormProvider({ children }: { children: ReactNode }): ReactElement {
  const form = useForm({
    resolver: yupResolver(onboardingSchema),
    mode: 'onChange',
    defaultValues: { ownerName: '', name: '', timeZone: getDeviceTimeZone() },
  });
  return <FormProvider {...form}>{children}</FormProvider>;
}
