import type { PhoneNumber } from '@/src/api/types';
import { Checklist } from '@/src/shared/forms/Checklist';
import { formatPhoneNumber } from '@/src/shared/lib/phone-number';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListRow } from '@/src/shared/ui/ListRow';

import { useTargetDirectory } from '../hooks/useTargetDirectory';
import { describeTarget } from '../lib/targets';

interface MenuNumbersSectionProps {
  menuId: string | undefined;
  numbers: PhoneNumber[];
  selectedIds: string[];
  error?: string;
  onChange: (numberIds: string[]) => void;
}

export function MenuNumbersSection({
  menuId,
  numbers,
  selectedIds,
  error,
  onChange,
}: MenuNumbersSectionProps) {
  const directory = useTargetDirectory();

  function describeNumber({ id, e164, route }: PhoneNumber): string {
    const formattedNumber = formatPhoneNumber(e164);
    if (selectedIds.includes(id)) return formattedNumber;
    if (route.id === menuId) return `${formattedNumber} · Will ring you instead`;
    return `${formattedNumber} · Goes to ${describeTarget(route, directory).title}`;
  }

  return (
    <Checklist
      label="Answers calls to"
      options={numbers.map((number) => ({
        id: number.id,
        title: number.label,
        subtitle: describeNumber(number),
        leading: <IconTile icon="phone-outline" />,
      }))}
      emptyRow={
        <ListRow
          title="No numbers yet"
          subtitle="Save this now, and choose it when you add a number."
          leading={<IconTile icon="phone-outline" tone="neutral" />}
        />
      }
      selectedIds={selectedIds}
      error={error}
      onChange={onChange}
    />
  );
}
