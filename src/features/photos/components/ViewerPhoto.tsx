import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { useImageFailure } from '../hooks/useImageFailure';
import type { DisplayedPhoto } from '../lib/displayed-photo';

/** Shows the cached thumbnail while the original loads, and when it cannot. */
export function ViewerPhoto({ photo }: { photo: DisplayedPhoto }): ReactElement {
  const { width, height } = useWindowDimensions();
  const { hasFailed, reportFailure } = useImageFailure(photo.original);

  return (
    <Image
      accessibilityLabel="Full-size photo"
      source={hasFailed ? photo.thumbnail : photo.original}
      placeholder={photo.thumbnail}
      placeholderContentFit="cover"
      // Zooming needs every pixel.
      allowDownscaling={false}
      draggable={false}
      onError={reportFailure}
      style={fitContainer(photo.aspectRatio, { width, height })}
    />
  );
}
