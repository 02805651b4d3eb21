import { yupResolver } from '@hookform/resolvers/yup';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import {
  updateCachedSchedule,
  type Schedule,
  type ScheduledText,
  type ScheduledTextChanges,
} from '@/src/api/scheduled-texts';
import { useConfirm } from '@/src/shared/feedback/DialogProvider';
import { useBusiness } from '@/src/shared/hooks/useSession';
import { playTapHaptic } from '@/src/shared/lib/haptics';
import { applyServerErrors } from '@/src/shared/lib/server-errors';

import { scheduleSchema, type ScheduleValues } from '../lib/schedule-form';
import { formatSendTime, isInQuietHours, listPresets, type Presets } from '../lib/send-time';

interface ScheduleFormOptions {
  text: Pick<ScheduledText, 'body'> & Partial<ScheduledText>;
  saveText: (changes: ScheduledTextChanges) => Promise<Schedule>;
  onSaved: () => void;
}

interface ScheduleForm {
  form: UseFormReturn<ScheduleValues>;
  presets: Presets;
  submitForm: () => Promise<void>;
}

/** Starts with the text's own time if that is still ahead, and otherwise with the first preset. */
function listTimeOptions(sendAt: string | undefined, timeZone: string): Presets {
  const now = new Date();
  const presets = listPresets(now, timeZone);
  if (!sendAt || new Date(sendAt) <= now) return presets;
  const current = { label: 'As planned', sendAt: new Date(sendAt) };
  return [current, ...presets.filter((preset) => +preset.sendAt !== +current.sendAt)];
}

export function useScheduleForm({ text, saveText, onSaved }: ScheduleFormOptions): ScheduleForm {
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const { timeZone } = useBusiness();
  const [presets] = useState(() => listTimeOptions(text.sendAt, timeZone));
  const form = useForm<ScheduleValues>({
    resolver: yupResolver(scheduleSchema),
    defaultValues: {
      body: text.body,
      sendAt: presets[0].sendAt,
      sendsRegardless: text.sendsRegardless ?? false,
    },
  });

  async function confirmSendTime(sendAt: Date): Promise<boolean> {
    const isUnchanged = text.sendAt !== undefined && +new Date(text.sendAt) === +sendAt;
    if (isUnchanged || !isInQuietHours(sendAt, timeZone)) return true;
    return confirm({
      title: 'Send it at night?',
      message: `${formatSendTime(sendAt, new Date(), timeZone)} is between 9 PM and 8 AM, when a text may wake your customer.`,
      confirmLabel: 'Schedule anyway',
      cancelLabel: 'Change the time',
    });
  }

  async function saveValues(values: ScheduleValues): Promise<void> {
    if (!(await confirmSendTime(values.sendAt))) return;
    try {
      const schedule = await saveText({ ...values, sendAt: values.sendAt.toISOString() });
      updateCachedSchedule(queryClient, schedule);
    } catch (error) {
      return applyServerErrors(form, error);
    }
    playTapHaptic();
    onSaved();
  }

  return { form, presets, submitForm: () => form.handleSubmit(saveValues)() };
}
