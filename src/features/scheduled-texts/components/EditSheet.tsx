import type { ReactElement } from 'react';

import { updateScheduledText, type ScheduledText } from '@/src/api/scheduled-texts';
import { Banner } from '@/src/shared/feedback/Banner';
import { useConfirm } from '@/src/shared/feedback/DialogProvider';
import { Sheet, type SheetProps } from '@/src/shared/feedback/Sheet';
import { FormFooter } from '@/src/shared/forms/FormFooter';
import { FormTextField } from '@/src/shared/forms/FormTextField';
import { useBusiness } from '@/src/shared/hooks/useSession';
import { Button } from '@/src/shared/ui/Button';

import { useIsSent } from '../hooks/useIsSent';
import { useScheduleForm } from '../hooks/useScheduleForm';
import { describeTimeZone } from '../lib/schedule-labels';
import { ScheduleFields } from './ScheduleFields';

interface EditSheetProps extends Pick<SheetProps, 'visible' | 'onClose'> {
  conversationId: string;
  /** As it was when the sheet opened. */
  text: ScheduledText;
}

export function EditSheet({
  conversationId,
  text,
  visible,
  onClose,
}: EditSheetProps): ReactElement {
  const confirm = useConfirm();
  const { timeZone } = useBusiness();
  const isSent = useIsSent(conversationId, text.id);
  const { form, presets, submitForm } = useScheduleForm({
    text,
    saveText: (changes) => updateScheduledText(conversationId, text.id, changes),
    onSaved: onClose,
  });
  const { isDirty, isSubmitting } = form.formState;

  async function requestClose(): Promise<void> {
    const canClose =
      isSent ||
      !isDirty ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'They haven’t been saved yet.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (canClose) onClose();
  }

  return (
    <Sheet
      visible={visible}
      onClose={requestClose}
      title={text.state === 'needs_review' ? 'Reschedule text' : 'Edit scheduled text'}
      subtitle={isSent ? undefined : describeTimeZone(timeZone)}
      footer={
        isSent ? (
          <Button label="Done" onPress={onClose} />
        ) : (
          <FormFooter
            control={form.control}
            label="Save"
            loading={isSubmitting}
            onPress={submitForm}
          />
        )
      }
    >
      {isSent && (
        <Banner
          title="This text has already been sent"
          message="It went out while you were editing, without your changes. You can copy them into a new text."
        />
      )}
      <FormTextField control={form.control} name="body" label="Message" multiline />
      {!isSent && <ScheduleFields control={form.control} presets={presets} />}
    </Sheet>
  );
}
