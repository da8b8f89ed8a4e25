import { Image } from 'expo-image';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslate } from '../../i18n/hooks';
import { XIcon, ZoomInIcon, ZoomOutIcon } from '../../theme/icons';
import { IconButton, Row } from '../ui';

const MAX_SCALE = 8;
const ZOOM_STEP = 2;

/** Shows a photo full screen. It zooms by pinch, double tap or buttons, and pans by dragging. */
export function PhotoViewer({
  uri,
  label,
  onClose,
}: {
  uri: string;
  label: string;
  onClose: () => void;
}) {
  const t = useTranslate();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  function updateTransform(scaleFactor: number, deltaX: number, deltaY: number) {
    'worklet';
    const previous = transform.get();
    const scale = clamp(previous.scale * scaleFactor, 1, MAX_SCALE);
    const maxX = (width * (scale - 1)) / 2;
    const maxY = (height * (scale - 1)) / 2;
    const x = clamp((previous.x * scale) / previous.scale + deltaX, -maxX, maxX);
    const y = clamp((previous.y * scale) / previous.scale + deltaY, -maxY, maxY);
    transform.set({ scale, x, y });
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange((event) => updateTransform(event.scaleChange, 0, 0)),
    Gesture.Pan().onChange((event) => updateTransform(1, event.changeX, event.changeY)),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => updateTransform(transform.get().scale > 1 ? 1 / MAX_SCALE : ZOOM_STEP, 0, 0))
  );
  const imageStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {/* On Android a modal is outside of the app's own gesture root. */}
      <GestureHandlerRootView>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} className="flex-1 overflow-hidden bg-black">
            <Animated.View style={[StyleSheet.absoluteFill, imageStyle]}>
              <Image
                source={{ uri }}
                accessibilityLabel={label}
                contentFit="contain"
                cachePolicy="none"
                allowDownscaling={false}
                style={StyleSheet.absoluteFill}
              />
            </Animated.View>
          </View>
        </GestureDetector>
        <View
          className="absolute p-gutter"
          style={{ top: insets.top, left: insets.left, right: insets.right }}
        >
          <Row isSpread>
            <IconButton icon={XIcon} accessibilityLabel={t('common.close')} onPress={onClose} />
            <Row>
              <IconButton
                icon={ZoomOutIcon}
                accessibilityLabel={t('photo.zoomOut')}
                onPress={() => updateTransform(1 / ZOOM_STEP, 0, 0)}
              />
              <IconButton
                icon={ZoomInIcon}
                accessibilityLabel={t('photo.zoomIn')}
                onPress={() => updateTransform(ZOOM_STEP, 0, 0)}
              />
            </Row>
          </Row>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
