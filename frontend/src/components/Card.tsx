import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING, type Spacing } from '@/theme/metrics';
import { createStyles } from '@/theme/use-theme';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  gap?: Spacing;
  /** Makes the whole card a button; it must then contain no other control. */
  onPress?: () => void;
  testID?: string;
}

export function Card({ gap = 'md', onPress, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  const style = [styles.card, styles.padded, { gap: SPACING[gap] }];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={style} pressedStyle={styles.pressed} {...props} />
  ) : (
    <View style={style} {...props} />
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A card of edge-to-edge rows separated by dividers. */
export function ListCard({ children, testID }: Pick<CardProps, 'children' | 'testID'>): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.clipped]} testID={testID}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  padded: { padding: SPACING.lg },
  clipped: { overflow: 'hidden' },
  pressed: { backgroundColor: colors.muted },
  divider: { height: 1, backgroundColor: colors.border },
}));
