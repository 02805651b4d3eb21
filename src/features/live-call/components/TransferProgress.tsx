import type { ReactElement } from 'react';

import { cancelTransfer, completeTransfer } from '@/src/api/call-controls';
import type { CallLeg } from '@/src/api/calls';
import type { Call, Schemas } from '@/src/api/types';
import { navigateBack } from '@/src/shared/layout/StackHeader';
import { getFirstName } from '@/src/shared/lib/names';

import { useLegMutation } from '../hooks/useLegMutation';
import { useTransferSteps } from '../hooks/useTransferSteps';
import { getShortRemoteName, getTransferrerName } from '../lib/call-text';
import { MuteButton, SpeakerButton } from './AudioButtons';
import { CallButton } from './CallButton';
import { CallLayout } from './CallLayout';
import { CallStatus } from './CallStatus';
import { ControlRow } from './ControlRow';
import { HangUpButton } from './HangUpButton';
import { TransferCard } from './TransferCard';

interface TransferProps {
  leg: CallLeg;
  transfer: Schemas['Transfer'];
}

/** The transferrer's screen while their leg is connected and the caller is on hold. */
export function AnnouncedTransfer({ leg, transfer }: TransferProps): ReactElement {
  const { call } = leg;
  const completion = useLegMutation(() => completeTransfer(call.id));
  const targetName = getFirstName(transfer.targetName);
  const controls = (
    <>
      <ControlRow>
        <MuteButton callId={call.id} />
        <SpeakerButton callId={call.id} />
      </ControlRow>
      <ControlRow>
        <CancelTransferButton call={call} />
        <CallButton
          variant="answer"
          icon="phone-forward"
          label="Complete"
          aria-label="Complete transfer"
          loading={completion.isPending}
          onPress={completion.mutate}
        />
      </ControlRow>
    </>
  );
  return (
    <CallLayout call={call} isDense controls={controls}>
      <CallStatus leg={leg} />
      {transfer.state === 'consulting' ? (
        <TransferCard
          icon="phone-in-talk"
          title={`Talking to ${targetName}`}
          message={`Tap Complete to hand over ${getShortRemoteName(call)}.`}
        />
      ) : (
        <TransferCard
          icon="phone-ring"
          title={`Calling ${targetName}…`}
          message="Tap Complete to transfer without waiting."
        />
      )}
    </CallLayout>
  );
}

/** The transferrer's screen after their leg has ended, while the target's phone rings. */
export function BlindTransfer({ leg, transfer }: TransferProps): ReactElement {
  const { call } = leg;
  // Recovers an outcome that was missed while the socket was disconnected.
  useTransferSteps(call);
  const controls = (
    <ControlRow>
      <CancelTransferButton call={call} />
      <CallButton icon="check" label="Done" onPress={navigateBack} />
    </ControlRow>
  );
  return (
    <CallLayout call={call} isDense controls={controls}>
      <CallStatus leg={leg} />
      <TransferCard
        icon="phone-forward"
        title={`Transferring to ${getFirstName(transfer.targetName)}…`}
        message="If there’s no answer, the call rings you again."
      />
    </CallLayout>
  );
}

/** The target's screen while they talk to the transferrer. */
export function TransferConsultation({ leg }: { leg: CallLeg }): ReactElement {
  const { call } = leg;
  const transferrerName = getTransferrerName(call);
  const controls = (
    <>
      <ControlRow>
        <MuteButton callId={call.id} />
        <SpeakerButton callId={call.id} />
      </ControlRow>
      <HangUpButton leg={leg} />
    </>
  );
  return (
    <CallLayout call={call} isDense controls={controls}>
      <CallStatus leg={leg} />
      <TransferCard
        icon="phone-in-talk"
        title={`Talking to ${transferrerName}`}
        message={`Stay on the line to take the call. Hang up to leave it with ${transferrerName}.`}
      />
    </CallLayout>
  );
}

function CancelTransferButton({ call }: { call: Call }): ReactElement {
  const mutation = useLegMutation(() => cancelTransfer(call.id));
  return (
    <CallButton
      icon="arrow-u-left-top"
      label="Cancel"
      aria-label="Cancel transfer"
      loading={mutation.isPending}
      onPress={mutation.mutate}
    />
  );
}
