import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { playTapHaptic } from '@/src/shared/lib/haptics';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import { callColors, createStyleHook, radius } from '@/src/theme';

import { useCallMetrics } from '../hooks/useCallMetrics';
import { ControlRow } from './ControlRow';

const KEY_ROWS = ['123', '456', '789', '*0#'];
const KEY_LETTERS: Record<string, string> = {
  2: 'ABC',
  3: 'DEF',
  4: 'GHI',
  5: 'JKL',
  6: 'MNO',
  7: 'PQRS',
  8: 'TUV',
  9: 'WXYZ',
};
const KEY_NAMES: Record<string, string> = { '*': 'Star', '#': 'Pound' };

interface KeypadProps {
  /** `dialpad` sits on the page and gives "+" for a long press on 0; `call` sits on the gradient. */
  variant: 'dialpad' | 'call';
  onKeyPress: (key: string) => void;
  /** The bottom row. */
  children: ReactNode;
}

export function Keypad({ variant, onKeyPress, children }: KeypadProps): ReactElement {
  const styles = useStyles();
  const { controlSize, rowGap } = useCallMetrics();
  const isDialpad = variant === 'dialpad';

  function pressKey(key: string): void {
    playTapHaptic();
    onKeyPress(key);
  }

  function renderKey(key: string): ReactElement {
    const hasPlus = isDialpad && key === '0';
    return (
      <Touchable
        key={key}
        aria-label={KEY_NAMES[key] ?? key}
        accessibilityHint={hasPlus ? 'Hold for a plus sign' : undefined}
        feedback={isDialpad ? 'tint' : 'scale'}
        onPress={() => pressKey(key)}
        onLongPress={hasPlus ? () => pressKey('+') : undefined}
        style={[styles.key, styles[variant], { width: controlSize, height: controlSize }]}
      >
        <Text variant="keypad" color={isDialpad ? 'text' : 'onBrand'} allowFontScaling={false}>
          {key}
        </Text>
        <Text
          variant="micro"
          color={isDialpad ? 'textSecondary' : 'onBrandSecondary'}
          allowFontScaling={false}
          style={styles.letters}
        >
          {hasPlus ? '+' : (KEY_LETTERS[key] ?? '\u00a0')}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={[styles.keypad, { gap: rowGap }]}>
      {KEY_ROWS.map((keys) => (
        <ControlRow key={keys}>{[...keys].map(renderKey)}</ControlRow>
      ))}
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  keypad: { width: '100%' },
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  dialpad: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  call: { backgroundColor: callColors.control },
  letters: { marginTop: -3, letterSpacing: 0.8 },
}));
