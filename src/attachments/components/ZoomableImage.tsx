import { Image } from 'expo-image';
import { type Ref, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

export const MAX_ZOOM_SCALE = 8;

interface Size {
  width: number;
  height: number;
}

interface ZoomableImageProps {
  uri: string;
  label: string;
  ref: Ref<ResumableZoomRefType>;
}

/** Fills its parent. Pinch or double-tap to zoom, and drag to move. */
export function ZoomableImage({ uri, label, ref }: ZoomableImageProps) {
  const [containerSize, setContainerSize] = useState<Size | null>(null);
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  return (
    <View onLayout={(event) => setContainerSize(event.nativeEvent.layout)} style={styles.container}>
      {containerSize && (
        <ResumableZoom ref={ref} maxScale={MAX_ZOOM_SCALE} extendGestures>
          <Image
            accessible
            accessibilityLabel={label}
            source={{ uri }}
            contentFit="contain"
            cachePolicy="none"
            // By default the image is decoded at the view's size, which blurs a zoomed letter.
            allowDownscaling={false}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            style={fitContainer(
              aspectRatio ?? containerSize.width / containerSize.height,
              containerSize,
            )}
          />
        </ResumableZoom>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
