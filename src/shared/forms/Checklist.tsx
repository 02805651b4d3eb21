import { useState, type ReactNode } from 'react';

import { ListGroup } from '@/src/shared/ui/ListGroup';

import { ChoiceRow } from './ChoiceRow';
import { RowError } from './RowError';

interface ChecklistOption {
  id: string;
  title: string;
  subtitle: string;
  leading: ReactNode;
}

export interface ChecklistProps {
  label: string;
  hint?: string;
  options: ChecklistOption[];
  /** Shown when `options` is empty. */
  emptyRow?: ReactNode;
  selectedIds: string[];
  error?: string;
  onChange: (selectedIds: string[]) => void;
}

export function Checklist({
  label,
  hint,
  options,
  emptyRow,
  selectedIds,
  error,
  onChange,
}: ChecklistProps) {
  const [initialIds] = useState(selectedIds);

  function toggleOption(toggledId: string): void {
    // The order follows `initialIds`, so that toggling twice leaves the form unchanged.
    const checkedIds = options
      .map(({ id }) => id)
      .filter((id) => selectedIds.includes(id) !== (id === toggledId));
    onChange([...new Set([...initialIds.filter((id) => checkedIds.includes(id)), ...checkedIds])]);
  }

  return (
    <ListGroup label={label} hint={hint}>
      {options.map(({ id, ...rowProps }) => (
        <ChoiceRow
          key={id}
          {...rowProps}
          role="checkbox"
          checked={selectedIds.includes(id)}
          onPress={() => toggleOption(id)}
        />
      ))}
      {options.length === 0 && emptyRow}
      <RowError message={error} />
    </ListGroup>
  );
}
