import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useForm, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  AUTO_REPLIES_QUERY_KEY,
  updateAutoReplies,
  type AutoReplies,
  type AutoRepliesInput,
} from '@/src/api/auto-replies';
import { useToast } from '@/src/shared/feedback/ToastProvider';
import { FormFooter } from '@/src/shared/forms/FormFooter';
import { useUnsavedChangesGuard } from '@/src/shared/hooks/useUnsavedChangesGuard';
import { Screen } from '@/src/shared/layout/Screen';
import { navigateBack } from '@/src/shared/layout/StackHeader';
import { playErrorHaptic } from '@/src/shared/lib/haptics';
import { applyServerErrors } from '@/src/shared/lib/server-errors';
import { Section } from '@/src/shared/ui/Section';
import { spacing } from '@/src/theme';

import { autoRepliesSchema } from '../lib/forms';
import { AUTO_REPLY_KINDS } from '../lib/kinds';
import { AutoReplySection } from './AutoReplySection';

const RULES =
  'A customer gets at most one auto-reply in 24 hours, and none if they opted out or your team texted or talked with them in the last 5 minutes.';

export function AutoRepliesEditor({ replies }: { replies: AutoReplies }) {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const form = useForm<AutoRepliesInput>({
    resolver: yupResolver(autoRepliesSchema),
    defaultValues: { missedCall: replies.missedCall, away: replies.away },
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const { allowNavigation } = useUnsavedChangesGuard(isDirty);

  const saving = useMutation({
    mutationFn: (values: AutoRepliesInput) => updateAutoReplies(replies.numberId, values),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: AUTO_REPLIES_QUERY_KEY }),
    onError: (error) => applyServerErrors(form, error),
  });

  function saveValues(values: AutoRepliesInput): void {
    saving.mutate(values, {
      onSuccess: () => {
        allowNavigation();
        navigateBack();
        showToast('Auto-replies saved');
      },
    });
  }

  return (
    <Screen
      title={replies.numberLabel}
      footer={
        <FormFooter
          control={control}
          label="Save auto-replies"
          loading={saving.isPending}
          onPress={() => void form.handleSubmit(saveValues, playErrorHaptic)()}
        />
      }
    >
      <Section label="Auto-replies" hint={RULES}>
        <View style={styles.replies}>
          {AUTO_REPLY_KINDS.map((kind) => (
            <AutoReplySection key={kind} control={control} kind={kind} />
          ))}
        </View>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ replies: { gap: spacing.md } });
