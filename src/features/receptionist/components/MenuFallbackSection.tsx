import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';

import { RowError } from '@/src/shared/forms/RowError';
import { Stepper } from '@/src/shared/forms/Stepper';
import { SwitchRow } from '@/src/shared/forms/SwitchRow';
import { useMembers } from '@/src/shared/hooks/useMembers';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { ListRow } from '@/src/shared/ui/ListRow';

import { useTargetDescription } from '../hooks/useTargetDescription';
import { TIMEOUT_SEC_RANGE } from '../lib/forms';
import { formatExtensionRange, type MenuDraft } from '../lib/menu-draft';
import { TargetSheet } from './TargetSheet';

/** What happens when the caller presses none of the menu's keys. */
export function MenuFallbackSection({ control }: { control: Control<MenuDraft> }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const timeoutSec = useController({ control, name: 'timeoutSec' });
  const timeoutAction = useController({ control, name: 'timeoutAction' });
  const extensionDial = useController({ control, name: 'allowExtensionDial' });
  const { action } = useTargetDescription(timeoutAction.field.value);
  const members = useMembers().data ?? [];

  return (
    <>
      <ListGroup label="Otherwise">
        <ListRow
          title={`After ${timeoutSec.field.value} seconds`}
          subtitle={action}
          leading={<IconTile icon="timer-sand" />}
          chevron
          onPress={() => setIsSheetVisible(true)}
        />
        <RowError
          message={(timeoutSec.fieldState.error ?? timeoutAction.fieldState.error)?.message}
        />
        <SwitchRow
          title="Dial by extension"
          subtitle={extensionDial.field.value ? formatExtensionRange(members) : 'Off'}
          leading={<IconTile icon="dialpad" />}
          value={extensionDial.field.value}
          onValueChange={extensionDial.field.onChange}
        />
      </ListGroup>
      <TargetSheet
        visible={isSheetVisible}
        title="If they press nothing"
        header={
          <ListGroup>
            <ListRow
              title="Wait"
              subtitle="After the greeting"
              trailing={
                <Stepper
                  label="wait time"
                  unit="s"
                  {...TIMEOUT_SEC_RANGE}
                  value={timeoutSec.field.value}
                  onValueChange={timeoutSec.field.onChange}
                />
              }
            />
          </ListGroup>
        }
        value={timeoutAction.field.value}
        onSelect={timeoutAction.field.onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
