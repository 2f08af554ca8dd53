import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { RADII, SPACING } from '@/theme/metrics';
import { createStyles } from '@/theme/use-theme';

/** A thumbnail that opens the zoomable viewer. */
export function PhotoPreview({ uri, height = 160 }: { uri: string; height?: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('photos.view')}
      onPress={() => navigation.navigate('PhotoViewer', { uri })}
      style={[styles.frame, { height }]}
    >
      <Image source={uri} accessibilityLabel="" contentFit="contain" cachePolicy="none" style={styles.image} />
      <View style={styles.zoomIcon}>
        <IconTile name="expand-outline" size={24} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
    backgroundColor: colors.muted,
  },
  image: { flex: 1 },
  zoomIcon: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
}));
