import type { PhoneNumber } from '@/src/api/types';
import { ChoiceRow } from '@/src/shared/forms/ChoiceRow';
import { formatPhoneNumber } from '@/src/shared/lib/phone-number';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { ListRow } from '@/src/shared/ui/ListRow';

import { useTargetDirectory } from '../hooks/useTargetDirectory';
import { toggleId } from '../lib/forms';
import { describeTarget } from '../lib/targets';
import { RowError } from './RowError';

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
    <ListGroup label="Answers calls to">
      {numbers.map((number) => (
        <ChoiceRow
          key={number.id}
          role="checkbox"
          title={number.label}
          subtitle={describeNumber(number)}
          leading={<IconTile icon="phone-outline" />}
          checked={selectedIds.includes(number.id)}
          onPress={() => onChange(toggleId(selectedIds, number.id, numbers))}
        />
      ))}
      {numbers.length === 0 && (
        <ListRow
          title="No numbers yet"
          subtitle="Save this now, and choose it when you add a number."
          leading={<IconTile icon="phone-outline" tone="neutral" />}
        />
      )}
      <RowError message={error} />
    </ListGroup>
  );
}
