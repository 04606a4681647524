import { useRef, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import { IconButton, Screen } from '../../../components';

const ZOOM_STEP = 2;

/** Shows the photo at the route param `uri`. Pinch, double tap and the buttons zoom it. */
export function ReceiptViewerScreen({ route }) {
  const zoomRef = useRef(null);
  const [size, setSize] = useState({ width: 0, height: 0 });

  function zoomBy(factor) {
    zoomRef.current.zoom(zoomRef.current.getState().scale * factor);
  }

  function measureViewport({ nativeEvent: { layout } }) {
    setSize({ width: layout.width, height: layout.height });
  }

  return (
    <Screen
      title="Receipt"
      backIcon="close"
      actions={
        <>
          <IconButton
            icon="remove"
            accessibilityLabel="Zoom out"
            onPress={() => zoomBy(1 / ZOOM_STEP)}
          />
          <IconButton
            icon="add"
            accessibilityLabel="Zoom in"
            onPress={() => zoomBy(ZOOM_STEP)}
          />
        </>
      }
    >
      <View style={styles.viewport} onLayout={measureViewport}>
        <ResumableZoom ref={zoomRef}>
          <Image
            accessible
            accessibilityRole="image"
            accessibilityLabel="Receipt photo"
            source={{ uri: route.params.uri }}
            resizeMode="contain"
            // By default Android decodes a local file at the size of the view, which blurs when zoomed.
            resizeMethod="none"
            style={size}
          />
        </ResumableZoom>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: 'black' },
});
