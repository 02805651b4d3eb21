import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { Memo } from '@/src/api/memos';
import { useConfirm } from '@/src/shared/feedback/DialogProvider';
import { Sheet, type SheetProps } from '@/src/shared/feedback/Sheet';
import { FormTextField } from '@/src/shared/forms/FormTextField';
import { Button } from '@/src/shared/ui/Button';

import { useMemoActions } from '../hooks/useMemoActions';
import { getDraft, setDraft } from '../lib/draft-store';
import { describeLength, memoSchema, type MemoValues } from '../lib/memo-form';
import type { MemoSubject } from '../lib/memo-subject';

interface MemoEditorProps extends Pick<SheetProps, 'visible' | 'onClose'> {
  subject: MemoSubject;
  /** The memo to edit. Omit it to add one. */
  memo?: Memo;
  onSaved?: () => void;
}

/** Typed text is stored as a draft, so it survives an unmount, such as at the end of a call. */
export function MemoEditor(props: MemoEditorProps): ReactElement | null {
  // Each opening mounts a new form. The closed one stays mounted for its exit animation.
  const [opening, setOpening] = useState({ visible: false, count: 0 });
  if (props.visible !== opening.visible) {
    setOpening({ visible: props.visible, count: opening.count + Number(props.visible) });
  }
  if (opening.count === 0) return null;
  return <MemoForm key={`${props.subject.id}-${opening.count}`} {...props} />;
}

function MemoForm({ subject, memo, visible, onClose, onSaved }: MemoEditorProps): ReactElement {
  const confirm = useConfirm();
  const { addMemo, editMemo, confirmDeleteMemo } = useMemoActions(subject);
  const draftId = memo?.id ?? subject.id;
  const savedText = memo?.text ?? '';
  const { control, handleSubmit, subscribe } = useForm({
    resolver: yupResolver(memoSchema),
    mode: 'onChange',
    defaultValues: getDraft(draftId) ?? { text: savedText, contactName: '' },
  });
  const text = useWatch({ control, name: 'text' });

  useEffect(() => {
    if (!visible) return;
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        const isChanged = values.text.trim() !== savedText || values.contactName.trim() !== '';
        setDraft(draftId, isChanged ? { ...values, subject } : undefined);
      },
    });
  }, [visible, subscribe, draftId, savedText, subject]);

  function closeEditor(): void {
    setDraft(draftId, undefined);
    onClose();
  }

  function saveMemo(values: MemoValues): void {
    // A second tap on Save finds no draft, as does an unchanged memo.
    if (getDraft(draftId)) {
      if (memo) editMemo(memo, values.text);
      else addMemo(values);
      onSaved?.();
    }
    closeEditor();
  }

  async function requestClose(): Promise<void> {
    const canClose =
      !getDraft(draftId) ||
      (await confirm({
        title: memo ? 'Discard your changes?' : 'Discard this memo?',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (canClose) closeEditor();
  }

  return (
    <Sheet
      visible={visible}
      onClose={requestClose}
      title={memo ? 'Edit memo' : 'New memo'}
      subtitle={`${subject.partyName} · Team only`}
      footer={<Button label="Save memo" onPress={handleSubmit(saveMemo)} />}
    >
      <FormTextField
        control={control}
        name="text"
        label="Memo"
        hideLabel
        placeholder="What should the team know next time?"
        hint={describeLength(text)}
        multiline
        autoFocus={!memo}
        style={styles.input}
      />
      {!memo && subject.isUnknownNumber && (
        <FormTextField
          control={control}
          name="contactName"
          label="Name (optional)"
          hint="This number is added to your contacts with the memo."
          autoCapitalize="words"
          autoCorrect={false}
        />
      )}
      {memo && (
        <Button
          label="Delete memo"
          icon="trash-can-outline"
          variant="text"
          color="error"
          onPress={async () => {
            if (await confirmDeleteMemo(memo)) closeEditor();
          }}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 132, maxHeight: 220 } });
