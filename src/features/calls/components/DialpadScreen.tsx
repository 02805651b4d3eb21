import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CallButton } from '@/src/features/live-call/components/CallButton';
import { ControlRow } from '@/src/features/live-call/components/ControlRow';
import { Keypad } from '@/src/features/live-call/components/Keypad';
import { useCallMetrics } from '@/src/features/live-call/hooks/useCallMetrics';
import { Screen } from '@/src/shared/layout/Screen';
import { playTapHaptic } from '@/src/shared/lib/haptics';
import {
  formatPartialPhoneNumber,
  isEmergencyNumber,
  normalizePhoneNumber,
} from '@/src/shared/lib/phone-number';
import { IconButton } from '@/src/shared/ui/IconButton';
import { Text } from '@/src/shared/ui/Text';
import { sizes, spacing, typography, type TextVariant } from '@/src/theme';

import { useDialer } from '../hooks/useDialer';
import { CallFromPicker } from './CallFromPicker';
import { ContactSuggestion } from './ContactSuggestion';

const MIN_SUGGESTION_DIGIT_COUNT = 3;
/** The width of a digit as a fraction of the font size. */
const DIGIT_WIDTH_RATIO = 0.62;

function selectNumberVariant(characterCount: number, availableWidth: number): TextVariant {
  const width = characterCount * typography.display.fontSize * DIGIT_WIDTH_RATIO;
  return width <= availableWidth ? 'display' : 'title';
}

export function DialpadScreen(): ReactElement {
  const { to = '' } = useLocalSearchParams<{ to?: string }>();
  const dialer = useDialer(normalizePhoneNumber(to) ?? '');
  const { width } = useWindowDimensions();
  const { blockGap } = useCallMetrics();
  const formattedDigits = formatPartialPhoneNumber(dialer.digits);

  function replaceDigits(digits: string): void {
    playTapHaptic();
    dialer.setDigits(digits);
  }

  return (
    <Screen
      back="close"
      headerCenter={<CallFromPicker />}
      headerRight={
        <IconButton
          icon="content-paste"
          label="Paste number"
          color="textSecondary"
          onPress={dialer.pasteNumber}
        />
      }
      contentStyle={[styles.content, { paddingBottom: blockGap }]}
    >
      <View style={styles.display}>
        {formattedDigits ? (
          <Text
            testID="dialed-number"
            variant={selectNumberVariant(formattedDigits.length, width - 2 * spacing.gutter)}
            weight="bold"
            numberOfLines={1}
            allowFontScaling={false}
          >
            {formattedDigits}
          </Text>
        ) : (
          <Text variant="lead" color="textSecondary">
            Enter a number
          </Text>
        )}
        <View aria-live="polite" style={styles.message}>
          {dialer.errorMessage ? (
            <Text role="alert" variant="detail" weight="bold" color="error" align="center">
              {dialer.errorMessage}
            </Text>
          ) : isEmergencyNumber(dialer.digits) ? (
            <Text variant="detail" color="textSecondary" align="center">
              This call opens your phone’s own dialer.
            </Text>
          ) : (
            dialer.digits.length >= MIN_SUGGESTION_DIGIT_COUNT && (
              <ContactSuggestion
                digits={dialer.digits}
                onSelect={(e164) => replaceDigits(e164.replace(/^\+1/, ''))}
              />
            )
          )}
        </View>
      </View>
      <Keypad variant="dialpad" onKeyPress={dialer.appendKey}>
        <ControlRow>
          <IconButton
            icon="message-text-outline"
            label="Text"
            color="textSecondary"
            onPress={dialer.startText}
          />
          <CallButton
            variant="answer"
            icon="phone"
            label="Call"
            hideLabel
            loading={dialer.isPlacing}
            onPress={dialer.startCall}
          />
          <IconButton
            icon="backspace-outline"
            label="Delete digit"
            color="textSecondary"
            disabled={dialer.digits === ''}
            onPress={() => replaceDigits(dialer.digits.slice(0, -1))}
            onLongPress={() => replaceDigits('')}
          />
        </ControlRow>
      </Keypad>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingTop: 0 },
  display: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end' },
  message: { alignSelf: 'stretch', minHeight: sizes.touchTarget, justifyContent: 'center' },
});
