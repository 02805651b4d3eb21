import { getStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { useState } from 'react';
import { Linking } from 'react-native';

import { getErrorMessage, NO_CONNECTION_MESSAGE } from '@/src/api/errors';
import { useSuspendedNumbers } from '@/src/features/billing/hooks/useSuspendedNumbers';
import { useOpenConversation } from '@/src/features/inbox/hooks/useOpenConversation';
import { usePlaceCall } from '@/src/features/live-call/hooks/usePlaceCall';
import { useCallingNumbers } from '@/src/shared/hooks/useCallingNumbers';
import { playErrorHaptic } from '@/src/shared/lib/haptics';
import {
  INVALID_PHONE_NUMBER_MESSAGE,
  isEmergencyNumber,
  normalizePhoneNumber,
  stripPhoneFormatting,
} from '@/src/shared/lib/phone-number';
import { useIsConnected } from '@/src/stores/connection-store';

/** An international prefix of three digits plus the 15 that E.164 allows. */
const MAX_DIGIT_COUNT = 18;

interface Dialer {
  digits: string;
  errorMessage: string | null;
  isPlacing: boolean;
  setDigits: (digits: string) => void;
  appendKey: (key: string) => void;
  pasteNumber: () => Promise<void>;
  startCall: () => void;
  startText: () => void;
}

export function useDialer(initialDigits: string): Dialer {
  const [digits, setDigitsState] = useState(initialDigits);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { numbers, selectedNumber } = useCallingNumbers();
  const hasSuspendedNumber = useSuspendedNumbers().length > 0;
  const isConnected = useIsConnected();
  const placeCallMutation = usePlaceCall();
  const openConversation = useOpenConversation();

  function showError(message: string): void {
    playErrorHaptic();
    setErrorMessage(message);
  }

  function setDigits(newDigits: string): void {
    setErrorMessage(null);
    setDigitsState(newDigits);
  }

  function appendKey(key: string): void {
    setErrorMessage(null);
    setDigitsState((current) => (current + key).slice(0, MAX_DIGIT_COUNT));
  }

  async function pasteNumber(): Promise<void> {
    const text = stripPhoneFormatting(await getStringAsync());
    if (text === '') showError('Copy a phone number first');
    else if (/^\+?\d+$/.test(text) && text.length <= MAX_DIGIT_COUNT) setDigits(text);
    else showError(INVALID_PHONE_NUMBER_MESSAGE);
  }

  function startCall(): void {
    setErrorMessage(null);
    if (isEmergencyNumber(digits)) {
      Linking.openURL(`tel:${digits}`).catch(() => showError(`Dial ${digits} from a phone`));
      return;
    }
    const to = normalizePhoneNumber(digits);
    if (!to) return showError(INVALID_PHONE_NUMBER_MESSAGE);
    if (!isConnected) return showError(NO_CONNECTION_MESSAGE);
    if (!numbers) return showError('Your business numbers haven’t loaded yet');
    if (!selectedNumber && hasSuspendedNumber) {
      return showError('A suspended number can’t make calls');
    }
    if (!selectedNumber) return showError('You need a business number to call from');

    placeCallMutation.mutate(
      { numberId: selectedNumber.id, to },
      {
        onSuccess: (isPlaced) => isPlaced && setDigits(''),
        onError: (error) => showError(getErrorMessage(error)),
      },
    );
  }

  function startText(): void {
    if (digits === '') return router.navigate('/conversations/new');
    const to = normalizePhoneNumber(digits);
    if (to) openConversation({ to, numberId: selectedNumber?.id });
    else showError(INVALID_PHONE_NUMBER_MESSAGE);
  }

  return {
    digits,
    errorMessage,
    isPlacing: placeCallMutation.isPending,
    setDigits,
    appendKey,
    pasteNumber,
    startCall,
    startText,
  };
}
