import type { ReactElement } from 'react';
import { ActivityIndicator, Linking, View } from 'react-native';

import type { Attachment } from '@/src/api/attachments';
import { IconButton } from '@/src/shared/ui/IconButton';
import { IconTile } from '@/src/shared/ui/IconTile';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import { createStyleHook, radius, sizes, spacing, useColors } from '@/src/theme';

import { useShareFile } from '../hooks/useShareFile';
import { formatFileSize } from '../lib/file-size';

interface FileAttachmentProps {
  attachment: Attachment;
  onLongPress?: () => void;
}

function describeAttachment({ state, sizeBytes }: Attachment): string {
  if (state === 'pending') return 'Receiving…';
  if (state === 'unavailable') return 'Couldn’t be received. Ask them to send it again.';
  return formatFileSize(sizeBytes);
}

/** An attachment that is not a photo, is still arriving, or never arrived. */
export function FileAttachment({ attachment, onLongPress }: FileAttachmentProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const share = useShareFile();
  const { state, fileName, url } = attachment;
  const description = describeAttachment(attachment);

  return (
    <View style={styles.card}>
      <Touchable
        aria-label={`${fileName}, ${description}`}
        feedback="tint"
        // The share sheet is the fallback for a phone with no app that opens links.
        onPress={() => url && Linking.openURL(url).catch(() => share.mutate({ url, fileName }))}
        onLongPress={onLongPress}
        style={styles.summary}
      >
        {state === 'unavailable' ? (
          <IconTile icon="file-alert-outline" tone="warning" />
        ) : (
          <IconTile icon="file-document-outline" />
        )}
        <View style={styles.labels}>
          <Text weight="semiBold" numberOfLines={2}>
            {fileName}
          </Text>
          <Text variant="detail" color="textSecondary">
            {description}
          </Text>
        </View>
      </Touchable>
      {state === 'pending' || share.isPending ? (
        <ActivityIndicator aria-label="Loading" color={colors.primary} style={styles.spinner} />
      ) : (
        !!url && (
          <IconButton
            icon="export-variant"
            label={`Share ${fileName}`}
            color="primary"
            onPress={() => share.mutate({ url, fileName })}
          />
        )
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingEnd: spacing.xs,
  },
  labels: { flex: 1 },
  spinner: { width: sizes.touchTarget },
}));
