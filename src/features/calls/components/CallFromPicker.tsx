import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useSuspendedNumbers } from '@/src/features/billing/hooks/useSuspendedNumbers';
import { PickerSheet } from '@/src/shared/forms/PickerSheet';
import { useCallingNumbers } from '@/src/shared/hooks/useCallingNumbers';
import { useIsOwner } from '@/src/shared/hooks/useSession';
import { buildNumberOptions } from '@/src/shared/lib/number-options';
import { formatPhoneNumber } from '@/src/shared/lib/phone-number';
import { Button } from '@/src/shared/ui/Button';
import { Icon } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import { createStyleHook, maxFontScale, radius, sizes, spacing } from '@/src/theme';

export function CallFromPicker(): ReactElement | null {
  const styles = useStyles();
  const isOwner = useIsOwner();
  const { numbers, selectedNumber, selectNumber } = useCallingNumbers();
  const hasSuspendedNumber = useSuspendedNumbers().length > 0;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!numbers) return null;
  if (!selectedNumber && hasSuspendedNumber) {
    return (
      <Text weight="bold" color="textSecondary" align="center">
        Calling is paused
      </Text>
    );
  }
  if (!selectedNumber) {
    return isOwner ? (
      <Button
        variant="tonal"
        size="small"
        icon="plus"
        label="Add a number"
        onPress={() => router.push('/numbers')}
        style={styles.addButton}
      />
    ) : (
      <Text variant="detail" color="textSecondary" align="center">
        Ask the owner to assign you a business number.
      </Text>
    );
  }

  const formattedNumber = formatPhoneNumber(selectedNumber.e164);
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: maxFontScale.compact };
  return (
    <>
      <Touchable
        aria-label={`Call from ${selectedNumber.label}, ${formattedNumber}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <View style={styles.texts}>
          <Text {...textProps} variant="caption" color="textSecondary" align="center">
            {`Call from ${selectedNumber.label}`}
          </Text>
          <Text {...textProps} variant="detail" weight="bold" align="center">
            {formattedNumber}
          </Text>
        </View>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      <PickerSheet
        visible={isSheetOpen}
        title="Call from"
        subtitle="The person you call sees this number."
        options={buildNumberOptions(numbers)}
        value={selectedNumber.id}
        onSelect={selectNumber}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    alignSelf: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingStart: spacing.xl,
    paddingEnd: spacing.md,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  addButton: { alignSelf: 'center' },
  texts: { flexShrink: 1 },
}));
