import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Sheet } from '@/src/shared/feedback/Sheet';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { ListRow } from '@/src/shared/ui/ListRow';

import { NUMBER_SOURCES } from '../lib/number-sources';

interface AddNumberSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function AddNumberSheet({ visible, onClose }: AddNumberSheetProps): ReactElement {
  return (
    <Sheet visible={visible} onClose={onClose} title="Add a number">
      <ListGroup>
        {Object.values(NUMBER_SOURCES).map(({ icon, title, description, route }) => (
          <ListRow
            key={route}
            leading={<IconTile icon={icon} />}
            title={title}
            subtitle={description}
            numberOfLines={4}
            chevron
            onPress={() => {
              onClose();
              router.push(route);
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
