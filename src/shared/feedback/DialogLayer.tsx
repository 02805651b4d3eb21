import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { motion } from '@/src/theme';

interface DialogLayerProps {
  /** Called for Android back, and for VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * Covers the screen or sheet that renders it. On iOS it is not a Modal: UIKit drops a presentation
 * or dismissal that overlaps another, as when a confirmed dialog opens or closes a sheet.
 */
export function DialogLayer({ onRequestClose, children }: DialogLayerProps): ReactElement {
  if (Platform.OS === 'ios') {
    return (
      <Animated.View
        accessibilityViewIsModal
        entering={FadeIn.duration(motion.normal)}
        onAccessibilityEscape={onRequestClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Animated.View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
