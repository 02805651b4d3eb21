import { useState, type ReactElement } from 'react';

import type { CallLeg } from '@/src/api/calls';
import { useSession } from '@/src/shared/hooks/useSession';
import { IconButton } from '@/src/shared/ui/IconButton';
import { Text } from '@/src/shared/ui/Text';

import { useCallControls } from '../hooks/useCallControls';
import { useCallStatus } from '../hooks/useCallStatus';
import { describeBusinessNumber } from '../lib/call-text';
import { closeLeg } from '../lib/live-call-store';
import { CallButton } from './CallButton';
import { CallDetailLine, CallLayout, CallStatusLine } from './CallLayout';
import { ControlRow, Keypad } from './Keypad';

const MAX_VISIBLE_DIGIT_COUNT = 16;

export function ActiveCall({ leg }: { leg: CallLeg }): ReactElement {
  const { call } = leg;
  const { deviceId } = useSession();
  const controls = useCallControls(call.id);
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);

  const hangUpButton = (
    <CallButton
      variant="hangUp"
      icon="phone-hangup"
      label="Hang up"
      hideLabel
      onPress={() => closeLeg(leg, deviceId, 'hung_up')}
    />
  );

  if (isKeypadOpen) {
    const keypad = (
      <Keypad variant="call" onKeyPress={controls.sendDigit}>
        <ControlRow>
          {null}
          {hangUpButton}
          <IconButton
            icon="keyboard-close"
            label="Hide keypad"
            color="onBrand"
            onPress={() => setIsKeypadOpen(false)}
          />
        </ControlRow>
      </Keypad>
    );
    return (
      <CallLayout call={call} avatar="hidden" controls={keypad}>
        <CallStatus leg={leg} />
        <Text variant="keypad" color="accent" numberOfLines={1} ellipsizeMode="head" tabular>
          {controls.sentDigits.slice(-MAX_VISIBLE_DIGIT_COUNT)}
        </Text>
      </CallLayout>
    );
  }

  const buttons = (
    <>
      <ControlRow>
        <CallButton
          icon="microphone-off"
          label="Mute"
          checked={controls.isMuted}
          onPress={controls.toggleMute}
        />
        <CallButton
          icon="dialpad"
          label="Keypad"
          disabled={call.state !== 'active'}
          onPress={() => setIsKeypadOpen(true)}
        />
        <CallButton
          icon="volume-high"
          label="Speaker"
          checked={controls.isSpeakerOn}
          onPress={controls.toggleSpeaker}
        />
      </ControlRow>
      {hangUpButton}
    </>
  );
  return (
    <CallLayout call={call} controls={buttons}>
      <CallDetailLine>{describeBusinessNumber(call)}</CallDetailLine>
      <CallStatus leg={leg} />
    </CallLayout>
  );
}

/** A separate component, so that the timer's ticks render only this line. */
function CallStatus({ leg }: { leg: CallLeg }): ReactElement {
  return <CallStatusLine>{useCallStatus(leg)}</CallStatusLine>;
}
