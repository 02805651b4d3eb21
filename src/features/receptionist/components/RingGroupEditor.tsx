import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';

import {
  createRingGroup,
  deleteRingGroup,
  RING_GROUPS_QUERY_KEY,
  updateRingGroup,
  type RingGroup,
  type RingGroupInput,
} from '@/src/api/ring-groups';
import type { Member } from '@/src/api/types';
import { MemberChecklist } from '@/src/shared/components/MemberChecklist';
import { EditorScreen } from '@/src/shared/forms/EditorScreen';
import { FormTextField } from '@/src/shared/forms/FormTextField';
import { RowError } from '@/src/shared/forms/RowError';
import { Stepper } from '@/src/shared/forms/Stepper';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { ListRow } from '@/src/shared/ui/ListRow';

import { useTargetDescription } from '../hooks/useTargetDescription';
import { useTargetEditorActions } from '../hooks/useTargetEditorActions';
import { RING_SEC_RANGE, ringGroupSchema } from '../lib/forms';
import { VOICEMAIL_TARGET } from '../lib/targets';
import { TargetSheet } from './TargetSheet';

const NEW_GROUP: RingGroupInput = {
  name: '',
  memberIds: [],
  ringSec: 20,
  noAnswerTarget: VOICEMAIL_TARGET,
};

interface RingGroupEditorProps {
  /** Undefined while creating. */
  group: RingGroup | undefined;
  members: Member[];
}

export function RingGroupEditor({ group, members }: RingGroupEditorProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const form = useForm<RingGroupInput>({
    resolver: yupResolver(ringGroupSchema),
    defaultValues: group ?? NEW_GROUP,
  });
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const memberIds = useController({ control, name: 'memberIds' });
  const ringSec = useController({ control, name: 'ringSec' });
  const noAnswerTarget = useController({ control, name: 'noAnswerTarget' });
  const { action, icon } = useTargetDescription(noAnswerTarget.field.value);
  const actions = useTargetEditorActions({
    form,
    isDirty,
    targetType: 'group',
    queryKey: RING_GROUPS_QUERY_KEY,
    saveRow: (values) => (group ? updateRingGroup(group.id, values) : createRingGroup(values)),
    deleteRow: deleteRingGroup,
  });

  return (
    <EditorScreen noun="ring group" row={group} control={control} actions={actions}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Sales"
        autoCapitalize="sentences"
        enterKeyHint="done"
      />
      <MemberChecklist
        label="Who rings"
        hint="Everyone who is online rings at once. The first to answer takes the call."
        members={members}
        selectedIds={memberIds.field.value}
        error={memberIds.fieldState.error?.message}
        onChange={memberIds.field.onChange}
      />
      <ListGroup label="Ringing">
        <ListRow
          title="Ring for"
          leading={<IconTile icon="timer-sand" />}
          trailing={
            <Stepper
              label="ring time"
              unit="s"
              {...RING_SEC_RANGE}
              value={ringSec.field.value}
              onValueChange={ringSec.field.onChange}
            />
          }
        />
        <RowError message={ringSec.fieldState.error?.message} />
        <ListRow
          title="If nobody answers"
          subtitle={action}
          leading={<IconTile icon={icon} />}
          chevron
          onPress={() => setIsSheetVisible(true)}
        />
        <RowError message={noAnswerTarget.fieldState.error?.message} />
      </ListGroup>
      <TargetSheet
        visible={isSheetVisible}
        title="If nobody answers"
        excludedGroupId={group?.id}
        value={noAnswerTarget.field.value}
        onSelect={noAnswerTarget.field.onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </EditorScreen>
  );
}
