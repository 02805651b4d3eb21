import type { PhoneNumber } from '@/src/api/types';
import type { PickerOption } from '@/src/shared/forms/PickerSheet';
import { formatPhoneNumber } from '@/src/shared/lib/phone-number';

export function buildNumberOptions(numbers: PhoneNumber[]): PickerOption<string>[] {
  return numbers.map(({ id, label, e164 }) => ({
    value: id,
    title: label,
    subtitle: formatPhoneNumber(e164),
  }));
}
