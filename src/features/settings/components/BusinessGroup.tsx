import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useSetupLinks } from '@/src/features/team/hooks/useSetupLinks';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListGroup } from '@/src/shared/ui/ListGroup';
import { ListRow } from '@/src/shared/ui/ListRow';

export function BusinessGroup(): ReactElement {
  const links = useSetupLinks();
  return (
    <ListGroup label="Business">
      {links.map(({ title, icon, href, summary }) => (
        <ListRow
          key={title}
          leading={<IconTile icon={icon} />}
          title={title}
          value={summary}
          chevron
          onPress={() => router.push(href)}
        />
      ))}
    </ListGroup>
  );
}
