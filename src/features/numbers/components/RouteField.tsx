import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { TargetSheet } from '@/src/features/receptionist/components/TargetSheet';
import { useTargetDescription } from '@/src/features/receptionist/hooks/useTargetDescription';
import { RowError } from '@/src/shared/forms/RowError';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { ListRow } from '@/src/shared/ui/ListRow';

import type { NumberValues } from '../lib/schemas';

export function RouteField({ control }: { control: Control<NumberValues> }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'route' });
  const { title, subtitle, icon } = useTargetDescription(field.value);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListGroup label="Calls go to">
        <ListRow
          aria-label={`Calls go to: ${title}`}
          leading={<IconTile icon={icon} />}
          title={title}
          subtitle={subtitle}
          chevron
          onPress={() => setIsSheetVisible(true)}
        />
        <RowError message={fieldState.error?.message} />
      </ListGroup>
      <TargetSheet
        visible={isSheetVisible}
        title="Send calls to"
        value={field.value}
        onSelect={field.onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
