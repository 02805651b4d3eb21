import type { Action } from '@/src/shared/ui/Button';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListRow } from '@/src/shared/ui/ListRow';

export function AddRow({ label, onPress }: Action) {
  return (
    <ListRow
      title={label}
      aria-label={label}
      titleColor="primary"
      titleWeight="bold"
      leading={<IconTile icon="plus" />}
      onPress={onPress}
    />
  );
}
