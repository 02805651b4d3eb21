import type { ReactElement } from 'react';
import { Share, StyleSheet, View } from 'react-native';

import { useToast } from '@/src/shared/feedback/ToastProvider';
import { useCopyPhoneNumber } from '@/src/shared/hooks/useCopyPhoneNumber';
import { useBusiness } from '@/src/shared/hooks/useSession';
import { formatPhoneNumber } from '@/src/shared/lib/phone-number';
import { Button } from '@/src/shared/ui/Button';
import { spacing } from '@/src/theme';

export function NumberActions({ e164 }: { e164: string }): ReactElement {
  const business = useBusiness();
  const showToast = useToast();
  const copyPhoneNumber = useCopyPhoneNumber();
  const formattedNumber = formatPhoneNumber(e164);

  function shareNumber(): void {
    Share.share({ message: `Call or text ${business.name} at ${formattedNumber}` }).catch(() =>
      showToast('We couldn’t open sharing. Copy the number instead.', { tone: 'error' }),
    );
  }

  return (
    <View style={styles.row}>
      <Button
        variant="tonal"
        icon="content-copy"
        label="Copy"
        onPress={() => copyPhoneNumber(e164)}
        style={styles.button}
      />
      <Button
        variant="tonal"
        icon="share-variant-outline"
        label="Share"
        onPress={shareNumber}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
});
