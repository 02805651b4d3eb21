import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/src/shared/ui/Icon';
import { Text } from '@/src/shared/ui/Text';
import { Touchable } from '@/src/shared/ui/Touchable';
import { createStyleHook, motion, spacing } from '@/src/theme';

import { useImageFailure } from '../hooks/useImageFailure';
import type { TileSize } from '../lib/attachment-layout';
import type { DisplayedPhoto } from '../lib/displayed-photo';

interface PhotoTileProps {
  photo: DisplayedPhoto;
  label: string;
  size: TileSize;
  onPress: () => void;
  onLongPress?: () => void;
}

export function PhotoTile({
  photo,
  label,
  size,
  onPress,
  onLongPress,
}: PhotoTileProps): ReactElement {
  const styles = useStyles();
  const { hasFailed, reportFailure, retryLoad } = useImageFailure(photo.thumbnail);

  return (
    <Touchable
      aria-label={hasFailed ? `${label} didn’t load. Retry` : label}
      onPress={hasFailed ? retryLoad : onPress}
      onLongPress={onLongPress}
      style={[styles.tile, size]}
    >
      {hasFailed ? (
        <>
          <Icon name="refresh" size={28} color="primary" />
          <Text variant="caption" color="primary" align="center">
            {'Photo didn’t load\nTap to retry'}
          </Text>
        </>
      ) : (
        <Image
          source={photo.thumbnail}
          transition={motion.fast}
          onError={reportFailure}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.primaryContainer,
  },
}));
