import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/use-theme';

import { Icon } from './Icon';

const ACTIVATION_DISTANCE = 14;
const DELETE_DISTANCE = 88;

interface SwipeToDeleteProps {
  onDelete: () => void;
  /** The row must ignore presses while `isSwiping`, so that releasing a swipe does not open it. */
  children: (isSwiping: boolean) => ReactNode;
}

/** Calls `onDelete` after a left swipe. The row always springs back, so recycled rows hold no state. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactNode {
  const styles = useStyles();
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const pan = Gesture.Pan()
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate((event) => offset.set(Math.min(0, event.translationX)))
    .onEnd((event, isCompleted) => {
      if (isCompleted && event.translationX <= -DELETE_DISTANCE) scheduleOnRN(onDelete);
      offset.set(withTiming(0, {}, () => scheduleOnRN(setIsSwiping, false)));
    });

  return (
    <View>
      {isSwiping && (
        <View style={styles.background}>
          <Icon name="trash-outline" size={22} color="onFill" />
        </View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={rowStyle}>{children(isSwiping)}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  // The inset keeps red from bleeding through the row's antialiased corners.
  background: {
    position: 'absolute',
    inset: 4,
    borderRadius: 14,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACING.xl,
    backgroundColor: colors.dangerFill,
  },
}));
