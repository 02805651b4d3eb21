import type { ReactElement } from 'react';

import type { CallLeg } from '@/src/api/calls';
import { IconButton } from '@/src/shared/ui/IconButton';
import { Text } from '@/src/shared/ui/Text';

import { useCallControls } from '../hooks/useCallControls';
import { CallLayout } from './CallLayout';
import { CallStatus } from './CallStatus';
import { ControlRow, EmptyColumn } from './ControlRow';
import { HangUpButton } from './HangUpButton';
import { Keypad } from './Keypad';

const MAX_VISIBLE_DIGIT_COUNT = 16;

export function CallKeypad({ leg, onClose }: { leg: CallLeg; onClose: () => void }): ReactElement {
  const { sentDigits, sendDigit } = useCallControls(leg.call.id);
  const keypad = (
    <Keypad variant="call" onKeyPress={sendDigit}>
      <ControlRow>
        <EmptyColumn />
        <HangUpButton leg={leg} />
        <IconButton icon="keyboard-close" label="Hide keypad" color="onBrand" onPress={onClose} />
      </ControlRow>
    </Keypad>
  );
  return (
    <CallLayout call={leg.call} avatar="hidden" isDense controls={keypad}>
      <CallStatus leg={leg} />
      <Text variant="keypad" color="accent" numberOfLines={1} ellipsizeMode="head" tabular>
        {sentDigits.slice(-MAX_VISIBLE_DIGIT_COUNT)}
      </Text>
    </CallLayout>
  );
}
