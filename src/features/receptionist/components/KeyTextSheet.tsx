import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';

import { TextPreview } from '@/src/features/auto-replies/components/TextPreview';
import { useConfirm } from '@/src/shared/feedback/DialogProvider';
import { Sheet } from '@/src/shared/feedback/Sheet';
import { FormTextField } from '@/src/shared/forms/FormTextField';
import { playErrorHaptic } from '@/src/shared/lib/haptics';
import { Button } from '@/src/shared/ui/Button';
import { Text } from '@/src/shared/ui/Text';

import type { MenuKey } from '../lib/menu-draft';

export interface KeyTextSheetProps {
  visible: boolean;
  menuKey: MenuKey;
  form: UseFormReturn<{ body: string }>;
  onSubmit: (body: string) => void;
  onClose: () => void;
}

export function KeyTextSheet({ visible, menuKey, form, onSubmit, onClose }: KeyTextSheetProps) {
  const confirm = useConfirm();
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const typedBody = useWatch({ control, name: 'body' });

  async function confirmClose(): Promise<void> {
    const canClose =
      !isDirty ||
      (await confirm({
        title: 'Discard this text?',
        message: 'What you typed will be lost.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (!canClose) return;
    form.reset();
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title="Text the caller"
      subtitle={`When they press ${menuKey}`}
      footer={
        <Button
          label="Use this text"
          onPress={() =>
            void form.handleSubmit((values) => onSubmit(values.body), playErrorHaptic)()
          }
        />
      }
      onClose={() => void confirmClose()}
    >
      <FormTextField
        control={control}
        name="body"
        label="Text"
        placeholder="Your booking link, address or opening hours"
        multiline
      />
      <TextPreview body={typedBody} />
      <Text variant="detail" color="textSecondary">
        They hear “We’ve sent you a text. Goodbye.” A private or opted-out caller is treated as if
        they had pressed nothing.
      </Text>
    </Sheet>
  );
}
