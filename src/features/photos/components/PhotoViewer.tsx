import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { DialogOutlet } from '@/src/shared/feedback/DialogProvider';
import { useSheetStackEntry } from '@/src/shared/feedback/overlay-stack';
import { ToastOutlet } from '@/src/shared/feedback/ToastProvider';
import { useIsScreenFocused } from '@/src/shared/hooks/useIsScreenFocused';
import { IconButton } from '@/src/shared/ui/IconButton';
import { Text } from '@/src/shared/ui/Text';
import { createStyleHook, spacing } from '@/src/theme';

import { useShareFile } from '../hooks/useShareFile';
import type { DisplayedPhoto } from '../lib/displayed-photo';
import { ViewerPhoto } from './ViewerPhoto';

const MAX_SCALE = 4;

interface PhotoViewerProps {
  photos: DisplayedPhoto[];
  initialIndex: number;
  onClose: () => void;
}

interface ViewerModalProps extends PhotoViewerProps {
  share: ReturnType<typeof useShareFile>;
}

/**
 * Hides while its screen is not focused, so that it never covers an incoming call. It first waits
 * for the share sheet: on iOS, a modal that unmounts beneath one stays and blocks every touch.
 */
export function PhotoViewer(props: PhotoViewerProps): ReactElement | null {
  const isScreenFocused = useIsScreenFocused();
  const share = useShareFile();
  return isScreenFocused || share.isPending ? <ViewerModal {...props} share={share} /> : null;
}

function ViewerModal({ photos, initialIndex, share, onClose }: ViewerModalProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTopmost = useSheetStackEntry();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const downloadUrl = photos[index]?.downloadUrl;

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label="Photo viewer"
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView style={styles.backdrop}>
        <Gallery
          ref={galleryRef}
          data={photos}
          initialIndex={initialIndex}
          maxScale={MAX_SCALE}
          tapOnEdgeToItem={false}
          keyExtractor={(photo) => photo.key}
          renderItem={(photo) => <ViewerPhoto photo={photo} />}
          onIndexChange={setIndex}
          onSwipe={(direction) => direction === 'down' && onClose()}
        />
        <View style={[styles.bar, { top: 0, paddingTop: insets.top }]}>
          <IconButton icon="close" label="Close" color="onBrand" onPress={onClose} />
          <IconButton
            icon="export-variant"
            label="Share photo"
            color="onBrand"
            disabled={!downloadUrl || share.isPending}
            onPress={() => downloadUrl && share.mutate({ url: downloadUrl, fileName: 'Photo.jpg' })}
          />
        </View>
        {photos.length > 1 && (
          <View style={[styles.bar, { bottom: 0, paddingBottom: insets.bottom }]}>
            <IconButton
              icon="chevron-left"
              label="Previous photo"
              color="onBrand"
              disabled={index === 0}
              onPress={() => galleryRef.current?.setIndex(index - 1)}
            />
            <Text color="onBrand" weight="semiBold" tabular aria-live="polite">
              {index + 1} of {photos.length}
            </Text>
            <IconButton
              icon="chevron-right"
              label="Next photo"
              color="onBrand"
              disabled={index === photos.length - 1}
              onPress={() => galleryRef.current?.setIndex(index + 1)}
            />
          </View>
        )}
        {isTopmost && (
          <>
            <ToastOutlet />
            <DialogOutlet />
          </>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyleHook((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.photoBackdrop },
  bar: {
    position: 'absolute',
    start: 0,
    end: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.scrim,
  },
}));
