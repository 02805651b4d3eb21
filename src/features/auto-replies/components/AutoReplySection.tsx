import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { AutoRepliesInput } from '@/src/api/auto-replies';
import { FormTextField } from '@/src/shared/forms/FormTextField';
import { SwitchRow } from '@/src/shared/forms/SwitchRow';
import { useBusiness } from '@/src/shared/hooks/useSession';
import { Button } from '@/src/shared/ui/Button';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { spacing } from '@/src/theme';

import { KIND_DESCRIPTIONS, type AutoReplyKind } from '../lib/kinds';
import { TextPreview } from './TextPreview';

interface AutoReplySectionProps {
  control: Control<AutoRepliesInput>;
  kind: AutoReplyKind;
}

export function AutoReplySection({ control, kind }: AutoReplySectionProps) {
  const { title, triggerDescription, fieldLabel, icon, buildSuggestion } = KIND_DESCRIPTIONS[kind];
  const suggestion = buildSuggestion(useBusiness().name);
  const body = useController({ control, name: `${kind}.body` });
  const isEnabled = useController({
    control,
    name: `${kind}.isEnabled`,
    rules: { deps: `${kind}.body` },
  });

  function toggleReply(value: boolean): void {
    if (value && !body.field.value.trim()) body.field.onChange(suggestion);
    isEnabled.field.onChange(value);
  }

  return (
    <ListGroup>
      <SwitchRow
        title={title}
        subtitle={triggerDescription}
        leading={<IconTile icon={icon} />}
        value={isEnabled.field.value}
        onValueChange={toggleReply}
      />
      {(isEnabled.field.value || body.fieldState.invalid) && (
        <View style={styles.editor}>
          <FormTextField
            control={control}
            name={`${kind}.body`}
            label={fieldLabel}
            hideLabel
            placeholder="Write a text"
            multiline
          />
          <TextPreview body={body.field.value} />
          {body.field.value !== suggestion && (
            <Button
              label="Use the suggested text"
              variant="text"
              size="small"
              icon="restore"
              onPress={() => body.field.onChange(suggestion)}
            />
          )}
        </View>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
