import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/use-theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** The maximum number of lines of the title and of the subtitle. */
  lineCount?: number;
  leading?: ReactNode;
  value?: string;
  valueColor?: ColorName;
  valueCaption?: string;
  /** Replaces the chevron that a pressable row without a value shows. */
  trailing?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor = 'secondary',
  lineCount = 2,
  leading,
  value,
  valueColor,
  valueCaption,
  trailing,
  onPress,
  testID,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="strong" color={titleColor} numberOfLines={lineCount}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color={subtitleColor} numberOfLines={lineCount}>
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <View style={styles.values}>
          <Text variant="strong" color={valueColor}>
            {value}
          </Text>
          {!!valueCaption && (
            <Text variant="caption" color="secondary">
              {valueCaption}
            </Text>
          )}
        </View>
      )}
      {trailing ?? (onPress && value === undefined && <Icon name="chevron-forward" size={18} />)}
    </>
  );
  if (!onPress)
    return (
      <View style={styles.row} testID={testID}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={() => onPress()} style={styles.row} pressedStyle={styles.pressed} testID={testID}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 58,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.card,
  },
  pressed: { backgroundColor: colors.muted },
  texts: { flex: 1, gap: 2 },
  values: { alignItems: 'flex-end', gap: 2, maxWidth: '60%' },
}));
