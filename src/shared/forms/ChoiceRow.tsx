import { playSelectionHaptic } from '@/src/shared/lib/haptics';
import { Icon } from '@/src/shared/ui/Icon';
import { ListRow, type ListRowProps } from '@/src/shared/ui/ListRow';

const MARK_ICONS = {
  radio: { checked: 'check-circle', unchecked: 'circle-outline' },
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
} as const;

interface ChoiceMarkProps {
  role: keyof typeof MARK_ICONS;
  checked: boolean;
}

export function ChoiceMark({ role, checked }: ChoiceMarkProps) {
  return (
    <Icon
      name={MARK_ICONS[role][checked ? 'checked' : 'unchecked']}
      size={24}
      color={checked ? 'primary' : 'outline'}
    />
  );
}

interface ChoiceRowProps
  extends ChoiceMarkProps, Omit<ListRowProps, 'role' | 'aria-checked' | 'trailing' | 'chevron'> {
  onPress: () => void;
}

/** A radio or checkbox row of a ListGroup. */
export function ChoiceRow({ role, checked, onPress, ...rowProps }: ChoiceRowProps) {
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={checked}
      trailing={<ChoiceMark role={role} checked={checked} />}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
    />
  );
}
