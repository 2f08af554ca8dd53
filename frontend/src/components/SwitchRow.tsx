import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII } from '@/theme/metrics';
import { createStyles } from '@/theme/use-theme';

import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A ListCard row that toggles as a whole, so the touch target is the full row. */
export function SwitchRow({ value, onChange, title, subtitle, leading }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Touchable role="switch" aria-label={title} aria-checked={value} onPress={() => onChange(!value)}>
      <ListRow title={title} subtitle={subtitle} leading={leading} lineCount={3} trailing={indicator} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  track: { width: 48, padding: 2, borderRadius: RADII.round, backgroundColor: colors.inputBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accentFill },
  thumb: { width: 24, height: 24, borderRadius: RADII.round, backgroundColor: colors.onFill },
}));
