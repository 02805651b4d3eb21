import { useState, type ReactElement, type ReactNode } from 'react';

import { PickerSheet } from '@/src/shared/forms/PickerSheet';
import type { NumberFilter } from '@/src/shared/hooks/useNumberFilter';
import { buildNumberOptions } from '@/src/shared/lib/number-options';

import { TabScreenHeader } from './TabScreenHeader';

const ALL_NUMBERS_OPTION = { value: null, title: 'All numbers' };

interface NumberFilterHeaderProps {
  title: string;
  pickerTitle: string;
  numberFilter: NumberFilter;
  children?: ReactNode;
}

/** A tab header whose subtitle chooses the business number that the tab's list shows. */
export function NumberFilterHeader({
  title,
  pickerTitle,
  numberFilter: { options, selectedNumber, selectNumber },
  children,
}: NumberFilterHeaderProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasOptions = options.length > 0;
  return (
    <>
      <TabScreenHeader
        title={title}
        subtitle={hasOptions ? (selectedNumber?.label ?? ALL_NUMBERS_OPTION.title) : undefined}
        onSubtitlePress={hasOptions ? () => setIsPickerOpen(true) : undefined}
      >
        {children}
      </TabScreenHeader>
      <PickerSheet<string | null>
        visible={isPickerOpen}
        title={pickerTitle}
        options={[ALL_NUMBERS_OPTION, ...buildNumberOptions(options)]}
        value={selectedNumber?.id ?? null}
        onSelect={selectNumber}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
