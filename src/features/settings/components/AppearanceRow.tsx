import { useState, type ReactElement } from 'react';

import { PickerSheet } from '@/src/shared/forms/PickerSheet';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListRow } from '@/src/shared/ui/ListRow';
import { useAppearanceStore } from '@/src/stores/appearance-store';

const OPTIONS = [
  {
    value: 'system',
    title: 'System',
    subtitle: 'Matches your phone',
    leading: <IconTile icon="cellphone" />,
  },
  { value: 'light', title: 'Light', leading: <IconTile icon="white-balance-sunny" /> },
  { value: 'dark', title: 'Dark', leading: <IconTile icon="weather-night" /> },
] as const;

export function AppearanceRow(): ReactElement {
  const { preference, setPreference } = useAppearanceStore();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon="theme-light-dark" />}
        title="Appearance"
        value={OPTIONS.find((option) => option.value === preference)?.title}
        chevron
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title="Appearance"
        options={OPTIONS}
        value={preference}
        onSelect={setPreference}
      />
    </>
  );
}
