import type { ReactElement } from 'react';

import { startRecording, stopRecording } from '@/src/api/call-controls';
import type { Call } from '@/src/api/types';

import { useLegMutation } from '../hooks/useLegMutation';
import { CallButton } from './CallButton';

export function RecordButton({ call, disabled }: { call: Call; disabled: boolean }): ReactElement {
  const isRecording = call.recordingStartedAt !== null;
  const mutation = useLegMutation(() => (isRecording ? stopRecording : startRecording)(call.id));
  return (
    <CallButton
      variant={isRecording ? 'stopRecording' : 'control'}
      icon={isRecording ? 'stop' : 'record-circle-outline'}
      label={isRecording ? 'Stop' : 'Record'}
      aria-label={isRecording ? 'Stop recording' : 'Record'}
      loading={mutation.isPending}
      disabled={disabled}
      onPress={mutation.mutate}
    />
  );
}
