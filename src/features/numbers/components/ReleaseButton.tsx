import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { PhoneNumber } from '@/src/api/types';
import { TargetSheet } from '@/src/features/receptionist/components/TargetSheet';
import { useTargetDescription } from '@/src/features/receptionist/hooks/useTargetDescription';
import { useConfirm } from '@/src/shared/feedback/DialogProvider';
import { Button } from '@/src/shared/ui/Button';
import { spacing } from '@/src/theme';

import type { NumberValues } from '../lib/schemas';
import { ReleaseSheet } from './ReleaseSheet';

interface ReleaseButtonProps {
  number: PhoneNumber;
  control: Control<NumberValues>;
}

export function ReleaseButton({ number, control }: ReleaseButtonProps): ReactElement {
  const confirm = useConfirm();
  const { field: routeField } = useController({ control, name: 'route' });
  const routeName = useTargetDescription(routeField.value).title;
  const [openSheet, setOpenSheet] = useState<'route' | 'release' | null>(null);

  async function startRelease(): Promise<void> {
    if (routeField.value.type !== 'menu') return setOpenSheet('release');
    const isConfirmed = await confirm({
      title: 'Can’t release this number yet',
      message: `Its calls go to the receptionist “${routeName}”. Send them somewhere else first, then release the number.`,
      confirmLabel: 'Send calls elsewhere',
    });
    if (isConfirmed) setOpenSheet('route');
  }

  return (
    <>
      <Button
        label="Release number"
        variant="destructiveTonal"
        icon="phone-remove-outline"
        onPress={startRelease}
        style={styles.button}
      />
      <TargetSheet
        visible={openSheet === 'route'}
        title="Send calls to"
        value={routeField.value}
        onSelect={routeField.onChange}
        onClose={() => setOpenSheet(null)}
      />
      <ReleaseSheet
        number={number}
        route={routeField.value}
        visible={openSheet === 'release'}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { marginTop: spacing.sm } });
