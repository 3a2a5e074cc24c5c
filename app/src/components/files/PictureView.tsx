import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../theme';
import { FITTED, type Fingers, followFingers, MAX_SCALE, scaledBy } from '../../utils/zoom';
import { IconButton } from '../Button';
import { Row } from '../Layout';
import type { PreviewFrameProps } from './PreviewFrame';

const STEP = 1.6;

const fingersOf = ({ nativeEvent }: GestureResponderEvent): Fingers =>
  nativeEvent.touches.map(({ locationX, locationY }) => ({ x: locationX, y: locationY }));

/** A picture to pinch and drag, with buttons that zoom it too. */
export function PictureView({ url, title, onFailure }: PreviewFrameProps) {
  const { t } = useTranslation('files');
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [zoom, setZoom] = useState(FITTED);
  const [frame, setFrame] = useState({ x: 0, y: 0 });
  const fingers = useRef<Fingers>([]);

  const place = (event: GestureResponderEvent) => void (fingers.current = fingersOf(event));
  function move(event: GestureResponderEvent): void {
    const [before, after] = [fingers.current, fingersOf(event)];
    fingers.current = after;
    setZoom((last) => followFingers(last, before, after, frame));
  }
  const step = (factor: number) => setZoom(scaledBy(zoom, factor, { x: frame.x / 2, y: frame.y / 2 }, frame));
  const transform = [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }];

  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) => setFrame({ x: layout.width, y: layout.height })}
    >
      <Image
        source={{ uri: url }}
        accessible
        accessibilityLabel={title}
        contentFit="contain"
        cachePolicy="memory"
        // Scaled down to the screen, its small print would blur when zoomed.
        allowDownscaling={false}
        onError={onFailure}
        style={[StyleSheet.absoluteFill, { transform }]}
      />
      <View
        testID="picture-touches"
        style={[StyleSheet.absoluteFill, styles.touches]}
        onStartShouldSetResponder={() => true}
        onResponderStart={place}
        onResponderEnd={place}
        onResponderMove={move}
      />
      <Row gap={0} style={[styles.buttons, { bottom: bottom + 16 }]}>
        <IconButton
          icon="search-minus"
          label={t('viewer.zoomOut')}
          disabled={zoom.scale <= 1}
          onPress={() => step(1 / STEP)}
        />
        <IconButton
          icon="search-plus"
          label={t('viewer.zoomIn')}
          disabled={zoom.scale >= MAX_SCALE}
          onPress={() => step(STEP)}
        />
      </Row>
    </View>
  );
}

// A browser would otherwise take a pinch for itself. Phones ignore this.
const OWN_TOUCHES: object = { touchAction: 'none' };

const useStyles = themedStyles(({ surface, border }) => ({
  frame: { flex: 1, overflow: 'hidden' },
  touches: OWN_TOUCHES,
  buttons: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: 8,
    borderRadius: 23,
    borderWidth: 1,
    borderColor: border,
    backgroundColor: surface,
  },
}));
