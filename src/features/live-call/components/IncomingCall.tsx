import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { answerCall, type CallLeg } from '@/src/api/calls';
import { LastMemo } from '@/src/features/memos/components/LastMemo';
import { useEnsureMicrophone } from '@/src/shared/hooks/useEnsureMicrophone';
import { useErrorToast } from '@/src/shared/hooks/useErrorToast';
import { useSession } from '@/src/shared/hooks/useSession';
import { describeRemoteParty } from '@/src/shared/lib/remote-party';

import { describeBusinessNumber, describeMenuChoice } from '../lib/call-text';
import { applyLegUpdate, closeLeg } from '../lib/live-call-store';
import { CallButton } from './CallButton';
import { CallDetailLine, CallLayout } from './CallLayout';
import { ControlRow, EmptyColumn } from './ControlRow';
import { IncomingTransferCard } from './IncomingTransferCard';

export function IncomingCall({ leg }: { leg: CallLeg }): ReactElement {
  const { call } = leg;
  const { detail } = describeRemoteParty(call);
  const { deviceId } = useSession();
  const ensureMicrophone = useEnsureMicrophone();
  const showErrorToast = useErrorToast();
  const answerMutation = useMutation({
    mutationFn: async () => {
      if (await ensureMicrophone()) applyLegUpdate(await answerCall(call.id));
    },
    onError: showErrorToast,
  });

  const controls = (
    <ControlRow>
      <CallButton
        variant="hangUp"
        icon="phone-hangup"
        label="Decline"
        disabled={answerMutation.isPending}
        onPress={() => closeLeg(leg, deviceId, 'declined')}
      />
      <EmptyColumn />
      <CallButton
        variant="answer"
        icon="phone"
        label="Answer"
        loading={answerMutation.isPending}
        onPress={answerMutation.mutate}
      />
    </ControlRow>
  );

  return (
    <CallLayout call={call} avatar="pulsing" isDense={call.transfer !== null} controls={controls}>
      {!!detail && <CallDetailLine>{detail}</CallDetailLine>}
      <CallDetailLine>{describeBusinessNumber(call)}</CallDetailLine>
      {!!call.pressedDigits && !call.transfer && (
        <CallDetailLine>{describeMenuChoice(call.pressedDigits, call.routeName)}</CallDetailLine>
      )}
      {call.transfer && <IncomingTransferCard call={call} />}
      <LastMemo call={call} />
    </CallLayout>
  );
}
