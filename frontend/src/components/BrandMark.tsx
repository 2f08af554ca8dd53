import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import brandIcon from '../../assets/splash-icon.png';

export function BrandMark({ size = 64 }: { size?: number }): ReactNode {
  return <Image source={brandIcon} accessibilityLabel="" aria-hidden style={{ width: size, height: size }} />;
}
