import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { IconTile } from '@/components/Icon';
import { useColors } from '@/theme/use-theme';

const PARTICLE_COUNT = 20;
const PARTICLE_COLORS = ['accentFill', 'positiveFill', 'warningFill'] as const;
const [INNER_RADIUS, OUTER_RADIUS] = [60, 78];
const HORIZONTAL_STRETCH = 1.5;

function Particle({ index, progress }: { index: number; progress: SharedValue<number> }): ReactNode {
  const backgroundColor = useColors()[PARTICLE_COLORS[index % PARTICLE_COLORS.length] ?? 'accentFill'];
  const angle = (index / PARTICLE_COUNT) * 2 * Math.PI;
  const radius = index % 2 === 0 ? OUTER_RADIUS : INNER_RADIUS;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: Math.cos(angle) * radius * HORIZONTAL_STRETCH * progress.get() },
      { translateY: Math.sin(angle) * radius * progress.get() },
      { rotate: `${index * progress.get()}rad` },
    ],
  }));
  return <Animated.View style={[styles.particle, { backgroundColor }, animatedStyle]} />;
}

/** A trophy with confetti. Reanimated skips the motion when the phone is set to reduce it. */
export function TrophyBurst(): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withSpring(1, { duration: 900, dampingRatio: 0.55 })), [progress]);
  const trophyStyle = useAnimatedStyle(() => ({ transform: [{ scale: 0.4 + 0.6 * progress.get() }] }));
  return (
    <View aria-hidden style={styles.container}>
      {Array.from({ length: PARTICLE_COUNT }, (_item, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
      <Animated.View style={trophyStyle}>
        <IconTile name="trophy" tone="positive" size={84} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: 2 * OUTER_RADIUS + 24, alignItems: 'center', justifyContent: 'center' },
  particle: { position: 'absolute', width: 11, height: 5, borderRadius: 2 },
});
