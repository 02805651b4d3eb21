import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { object, string, type InferType } from 'yup';

import { createNameSchema } from '@/src/shared/lib/field-schemas';

import { getDeviceTimeZone } from '../lib/time-zones';

const onboardingSchema = object({
  ownerName: createNameSchema('Enter your name'),
  name: createNameSchema('Enter your business name'),
  timeZone: string().required('Choose a time zone'),
});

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
