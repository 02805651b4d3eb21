import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { IconTile } from '@/src/shared/ui/IconTile';
import { ListRow } from '@/src/shared/ui/ListRow';

import { useSetupLinks } from '../hooks/useSetupLinks';

export function SetupRows(): ReactElement {
  const links = useSetupLinks();
  return (
    <>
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
    </>
  );
}
