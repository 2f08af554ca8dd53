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
      style={styles.frame}
    >
      <Image source={uri} accessibilityLabel="" contentFit="contain" cachePolicy="none" style={{ height }} />
      <View style={styles.zoomIcon}>
        <IconTile name="expand-outline" size={30} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { borderRadius: RADII.button, overflow: 'hidden', backgroundColor: colors.muted },
  zoomIcon: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
}));
