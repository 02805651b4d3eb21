import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/src/shared/ui/Icon';
import { IconTile } from '@/src/shared/ui/IconTile';
import { ListRow } from '@/src/shared/ui/ListRow';
import type { Tone } from '@/src/theme';

import type { Step } from '../lib/steps';

const STATUS_APPEARANCES: Record<Step['status'], { label: string; tone: Tone; icon?: IconName }> = {
  todo: { label: 'To do', tone: 'primary' },
  waiting: { label: 'In progress', tone: 'warning', icon: 'clock-outline' },
  blocked: { label: 'Not available yet', tone: 'neutral', icon: 'lock-outline' },
  done: { label: 'Done', tone: 'success', icon: 'check-bold' },
};

interface StepRowProps {
  step: Step;
  isNext: boolean;
  onPress?: () => void;
}

export function StepRow({ step, isNext, onPress }: StepRowProps): ReactElement {
  const { label, tone, icon = step.icon } = STATUS_APPEARANCES[step.status];
  const isMuted = step.status === 'done' || step.status === 'blocked';
  return (
    <ListRow
      leading={
        <View accessible role="img" aria-label={label}>
          <IconTile icon={icon} tone={isNext ? 'accent' : tone} />
        </View>
      }
      title={step.title}
      titleColor={isMuted ? 'textSecondary' : 'text'}
      subtitle={step.description}
      numberOfLines={4}
      chevron={Boolean(onPress)}
      onPress={onPress}
    />
  );
}
