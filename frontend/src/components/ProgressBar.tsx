import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, TONES } from '@/theme/colors';
import { RADII } from '@/theme/metrics';
import { createStyles, useColors } from '@/theme/use-theme';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1; values outside are clamped. */
  fraction: number;
  tone?: Tone;
  /** Overrides the tone's color. */
  color?: string;
  /** Draws a tick at this fraction. */
  markerFraction?: number;
}

export function ProgressBar({ label, fraction, tone = 'accent', color, markerFraction }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const percent = Math.min(Math.max(fraction, 0), 1) * 100;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      {percent > 0 && (
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color ?? colors[TONES[tone].fill] }]} />
      )}
      {markerFraction !== undefined && <View style={[styles.marker, { left: `${markerFraction * 100}%` }]} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { height: 8, borderRadius: RADII.round, backgroundColor: colors.muted },
  fill: { height: 8, minWidth: 8, borderRadius: RADII.round },
  marker: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
}));
