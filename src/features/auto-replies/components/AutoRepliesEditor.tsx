import { yupResolver } from '@hookform/resolvers/yup';
import { useQueryClient } from '@tanstack/react-query';
import { useForm, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import {
  AUTO_REPLIES_QUERY_KEY,
  updateAutoReplies,
  type AutoReplies,
  type AutoRepliesInput,
} from '@/src/api/auto-replies';
import { FormFooter } from '@/src/shared/forms/FormFooter';
import { useCloseEditor } from '@/src/shared/hooks/useCloseEditor';
import { useSubmitForm } from '@/src/shared/hooks/useSubmitForm';
import { Screen } from '@/src/shared/layout/Screen';
import { Section } from '@/src/shared/ui/Section';
import { spacing } from '@/src/theme';

import { autoRepliesSchema } from '../lib/forms';
import { AUTO_REPLY_KINDS } from '../lib/kinds';
import { AutoReplySection } from './AutoReplySection';

const SENDING_RULES_HINT =
  'A customer gets at most one auto-reply in 24 hours, and none if they opted out or your team texted or talked with them in the last 5 minutes.';

export function AutoRepliesEditor({ replies }: { replies: AutoReplies }) {
  const queryClient = useQueryClient();
  const form = useForm<AutoRepliesInput>({
    resolver: yupResolver(autoRepliesSchema),
    defaultValues: { missedCall: replies.missedCall, away: replies.away },
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const closeEditor = useCloseEditor(isDirty);

  async function saveReplies(values: AutoRepliesInput): Promise<void> {
    await updateAutoReplies(replies.numberId, values);
    await queryClient.invalidateQueries({ queryKey: AUTO_REPLIES_QUERY_KEY });
  }

  const { submitForm, isSaving } = useSubmitForm(form, saveReplies, () =>
    closeEditor('Auto-replies saved'),
  );

  return (
    <Screen
      title={replies.numberLabel}
      footer={
        <FormFooter
          control={control}
          label="Save auto-replies"
          loading={isSaving}
          onPress={submitForm}
        />
      }
    >
      <Section label="Auto-replies" hint={SENDING_RULES_HINT}>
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
