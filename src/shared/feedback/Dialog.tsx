import { ScrollView, View } from 'react-native';

import { useAnnouncement } from '@/src/shared/hooks/useAnnouncement';
import { Button } from '@/src/shared/ui/Button';
import { Text } from '@/src/shared/ui/Text';
import { createStyleHook, radius, spacing } from '@/src/theme';

import { DialogLayer } from './DialogLayer';

export interface DialogOptions {
  title: string;
  message?: string;
  confirmLabel?: string;
  /** `null` makes a one-button notice. */
  cancelLabel?: string | null;
  destructive?: boolean;
}

interface DialogProps extends DialogOptions {
  onClose: (isConfirmed: boolean) => void;
}

export function Dialog({
  title,
  message,
  confirmLabel = 'OK',
  cancelLabel = 'Cancel',
  destructive,
  onClose,
}: DialogProps) {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <DialogLayer onRequestClose={() => onClose(false)}>
      <View style={styles.scrim}>
        <View role="alertdialog" aria-label={title} style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.group}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {!!message && <Text color="textSecondary">{message}</Text>}
          </ScrollView>
          <View style={styles.group}>
            <Button
              label={confirmLabel}
              variant={destructive ? 'destructive' : 'primary'}
              onPress={() => onClose(true)}
            />
            {cancelLabel !== null && (
              <Button label={cancelLabel} variant="tonal" onPress={() => onClose(false)} />
            )}
          </View>
        </View>
      </View>
    </DialogLayer>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '85%',
    gap: spacing.xxl,
    padding: spacing.xxl,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.dialogBorder,
    backgroundColor: colors.surface,
  },
  group: { gap: spacing.sm },
}));
