import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/src/shared/feedback/EmptyState';
import { useToast } from '@/src/shared/feedback/ToastProvider';
import { useErrorToast } from '@/src/shared/hooks/useErrorToast';

import { useUpdateSchedule } from '../hooks/useSchedule';
import { useTimeZoneName } from '../hooks/useTimeZoneName';
import { WEEKDAYS } from '../lib/days';
import { formatHours } from '../lib/hours';
import { applyHours, getDefaultValues, OFFICE_HOURS } from '../lib/hours-form';

export function EmptySchedule(): ReactElement {
  const timeZoneName = useTimeZoneName();
  const updateSchedule = useUpdateSchedule();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const officeHoursMutation = useMutation({
    mutationFn: () => updateSchedule((rows) => applyHours(rows, getDefaultValues(WEEKDAYS))),
    onSuccess: () => showToast('Hours saved'),
    onError: showErrorToast,
  });

  return (
    <EmptyState
      icon="calendar-clock-outline"
      badgeIcon="phone-ring-outline"
      title="Set your weekly hours"
      message={`Deskbell switches you online and offline on your schedule, in ${timeZoneName}.`}
      action={{
        label: `Use Mon–Fri, ${formatHours(OFFICE_HOURS)}`,
        loading: officeHoursMutation.isPending,
        onPress: () => officeHoursMutation.mutate(),
      }}
      secondaryAction={{
        label: 'Choose my own hours',
        disabled: officeHoursMutation.isPending,
        onPress: () => router.push('/availability/hours'),
      }}
    />
  );
}
