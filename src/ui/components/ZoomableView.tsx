import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

interface Size {
  width: number;
  height: number;
}

interface ZoomableViewProps {
  /** Width divided by height of the content. Without it the content fills the view. */
  aspectRatio?: number;
  renderContent: (size: Size) => ReactNode;
}

const MAX_SCALE = 5;

/** Native views rasterize at their layout size, so the content is laid out larger and scaled down. */
const OVERSAMPLING = 2;

/** Pinch or double-tap to zoom, and drag to pan. */
export function ZoomableView({ aspectRatio, renderContent }: ZoomableViewProps): ReactNode {
  const [viewport, setViewport] = useState<Size | null>(null);
  const size = viewport && aspectRatio ? fitContainer(aspectRatio, viewport) : viewport;
  const layoutSize = size && {
    width: size.width * OVERSAMPLING,
    height: size.height * OVERSAMPLING,
  };
  return (
    <View
      style={styles.viewport}
      onLayout={({ nativeEvent: { layout } }) =>
        setViewport({ width: layout.width, height: layout.height })
      }
    >
      {layoutSize && (
        <ResumableZoom maxScale={MAX_SCALE} extendGestures>
          <View style={[styles.content, size]}>
            <View style={[styles.oversampled, layoutSize]}>{renderContent(layoutSize)}</View>
          </View>
        </ResumableZoom>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { alignItems: 'center', justifyContent: 'center' },
  oversampled: { transform: [{ scale: 1 / OVERSAMPLING }] },
});
