import { useState, type ReactElement } from 'react';

import type { CallLeg } from '@/src/api/calls';
import type { Call } from '@/src/api/types';
import { MemoSheet } from '@/src/features/memos/components/MemoSheet';
import { getFirstName } from '@/src/shared/lib/names';

import { describeBusinessNumber } from '../lib/call-text';
import { MuteButton, SpeakerButton } from './AudioButtons';
import { CallButton } from './CallButton';
import { CallKeypad } from './CallKeypad';
import { CallDetailLine, CallLayout } from './CallLayout';
import { CallStatus } from './CallStatus';
import { ControlRow } from './ControlRow';
import { HangUpButton } from './HangUpButton';
import { RecordButton } from './RecordButton';
import { ResumedCallNotice } from './ResumedCallNotice';
import { TransferSheet } from './TransferSheet';

interface ActiveCallProps {
  leg: CallLeg;
  /** True when the member has the caller back after a transfer that did not complete. */
  isResumed: boolean;
}

export function ActiveCall({ leg, isResumed }: ActiveCallProps): ReactElement {
  const { call } = leg;
  const [isKeypadOpen, setIsKeypadOpen] = useState(false);
  const [isTransferSheetOpen, setIsTransferSheetOpen] = useState(false);
  const [isMemoSheetOpen, setIsMemoSheetOpen] = useState(false);
  const isBridged = call.state === 'active' && call.transfer === null;

  if (isKeypadOpen) return <CallKeypad leg={leg} onClose={() => setIsKeypadOpen(false)} />;

  const controls = (
    <>
      <ControlRow>
        <MuteButton callId={call.id} />
        <CallButton
          icon="dialpad"
          label="Keypad"
          disabled={!isBridged}
          onPress={() => setIsKeypadOpen(true)}
        />
        <SpeakerButton callId={call.id} />
      </ControlRow>
      <ControlRow>
        <RecordButton call={call} disabled={!isBridged} />
        <CallButton
          icon="phone-forward"
          label="Transfer"
          disabled={!isBridged}
          onPress={() => setIsTransferSheetOpen(true)}
        />
        <CallButton
          icon="note-edit-outline"
          label="Memo"
          onPress={() => setIsMemoSheetOpen(true)}
        />
      </ControlRow>
      <HangUpButton leg={leg} />
    </>
  );
  return (
    <>
      <CallLayout call={call} isDense controls={controls}>
        {isResumed ? (
          <ResumedCallNotice call={call} />
        ) : (
          <CallDetailLine>{describeOrigin(call)}</CallDetailLine>
        )}
        <CallStatus leg={leg} />
      </CallLayout>
      <MemoSheet call={call} visible={isMemoSheetOpen} onClose={() => setIsMemoSheetOpen(false)} />
      <TransferSheet
        call={call}
        visible={isTransferSheetOpen}
        onClose={() => setIsTransferSheetOpen(false)}
      />
    </>
  );
}

function describeOrigin(call: Call): string {
  return call.transferredFromName === null
    ? describeBusinessNumber(call)
    : `Transferred by ${getFirstName(call.transferredFromName)}`;
}
