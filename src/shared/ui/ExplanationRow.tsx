import type { ReactElement } from 'react';

import type { Tone } from '@/src/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Text } from './Text';

interface ExplanationRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** A ListGroup row that states one consequence of an action. Its message is never truncated. */
export function ExplanationRow({ icon, tone, title, message }: ExplanationRowProps): ReactElement {
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      subtitle={
        <Text variant="detail" color="textSecondary">
          {message}
        </Text>
      }
    />
  );
}
