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
  onPress?: () => void;
}

/** A ListGroup row that explains one step or consequence. Its message is never truncated. */
export function ExplanationRow({
  icon,
  tone,
  title,
  message,
  onPress,
}: ExplanationRowProps): ReactElement {
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      chevron={Boolean(onPress)}
      onPress={onPress}
      subtitle={
        <Text variant="detail" color="textSecondary">
          {message}
        </Text>
      }
    />
  );
}
