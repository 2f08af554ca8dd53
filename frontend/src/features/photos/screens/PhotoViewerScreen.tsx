import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/navigation/routes';

const MAX_SCALE = 6;
const ZOOM_STEP = 2;

function clampOffset(offset: number, size: number, scale: number): number {
  'worklet';
  const maxOffset = (size * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange((event) => scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE))),
    Gesture.Pan().onChange((event) => {
      offsetX.set(clampOffset(offsetX.get() + event.changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + event.changeY, height, scale.get()));
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(12)
      .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : ZOOM_STEP))),
  );
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  function multiplyScale(factor: number): void {
    scale.set(withTiming(clamp(scale.get() * factor, 1, MAX_SCALE)));
  }

  return (
    <Screen
      title={t('photos.label')}
      isScrollable={false}
      headerActions={
        <>
          <IconButton
            icon="remove-circle-outline"
            label={t('photos.zoomOut')}
            onPress={() => multiplyScale(1 / ZOOM_STEP)}
          />
          <IconButton icon="add-circle-outline" label={t('photos.zoomIn')} onPress={() => multiplyScale(ZOOM_STEP)} />
        </>
      }
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={[styles.fill, zoomStyle]}>
            <Image
              source={route.params.uri}
              accessibilityLabel={t('photos.label')}
              contentFit="contain"
              cachePolicy="none"
              allowDownscaling={false}
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1, pointerEvents: 'none' },
});
