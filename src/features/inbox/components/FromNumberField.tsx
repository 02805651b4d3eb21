import { useState, type ReactElement } from 'react';

import type { PhoneNumber } from '@/src/api/types';
import { PickerSheet } from '@/src/shared/forms/PickerSheet';
import { SelectField } from '@/src/shared/forms/SelectField';
import { buildNumberOptions } from '@/src/shared/lib/number-options';
import { formatPhoneNumber } from '@/src/shared/lib/phone-number';

export interface FromNumberFieldProps {
  numbers: PhoneNumber[];
  selectedNumber: PhoneNumber;
  onSelectNumber: (numberId: string) => void;
}

export function FromNumberField({
  numbers,
  selectedNumber,
  onSelectNumber,
}: FromNumberFieldProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SelectField
        label="From"
        value={`${formatPhoneNumber(selectedNumber.e164)} · ${selectedNumber.label}`}
        onPress={() => setIsSheetOpen(true)}
      />
      <PickerSheet
        visible={isSheetOpen}
        title="Text from"
        subtitle="The person you text sees this number."
        options={buildNumberOptions(numbers)}
        value={selectedNumber.id}
        onSelect={onSelectNumber}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
