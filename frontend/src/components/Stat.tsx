import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

import { Row } from './Stack';
import { Text } from './Text';

interface Stat {
  label: string;
  value: string;
  color?: ColorName;
  /** Identifies the value. */
  testID?: string;
}

/** Labeled figures in equal columns. A figure too wide for its column wraps to the next line whole. */
export function StatRow({ stats, variant = 'figure' }: { stats: Stat[]; variant?: 'figure' | 'strong' }): ReactNode {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, color, testID }) => (
        <View key={label} style={[styles.stat, { minWidth: `${Math.floor(100 / stats.length)}%` }]}>
          <Text variant="caption" color="secondary">
            {label}
          </Text>
          <Text variant={variant} color={color} testID={testID}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** A label beside its value, for use inside a Card. */
export function DetailRow({ label, value, color, testID }: Stat): ReactNode {
  return (
    <Row align="flex-start" justify="space-between">
      <Text color="secondary" style={styles.detailLabel}>
        {label}
      </Text>
      <Text variant="strong" color={color} align="right" fill testID={testID}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md, marginRight: -SPACING.md },
  stat: { flexGrow: 1, maxWidth: '100%', paddingRight: SPACING.md },
  detailLabel: { maxWidth: '55%' },
});
