import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorName, type Tone, TONES } from '@/theme/colors';
import { useColors } from '@/theme/use-theme';

import { Text } from './Text';

export const ICON_FONT = Ionicons.font;
export type IconName = keyof typeof Ionicons.glyphMap;

const TILE_SIZE = 38;

export function Icon({
  name,
  size = 20,
  color = 'secondary',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}): ReactNode {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}

function Tile({
  size,
  backgroundColor,
  children,
}: {
  size: number;
  backgroundColor: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {children}
    </View>
  );
}

export function IconTile({
  name,
  tone = 'accent',
  size = TILE_SIZE,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}): ReactNode {
  return (
    <Tile size={size} backgroundColor={useColors()[TONES[tone].tint]}>
      <Icon name={name} size={Math.round(size * 0.52)} color={TONES[tone].text} />
    </Tile>
  );
}

/** The first letter of `name` on a user-chosen color. */
export function InitialTile({
  name,
  color,
  size = TILE_SIZE,
}: {
  name: string;
  color: string;
  size?: number;
}): ReactNode {
  return (
    <Tile size={size} backgroundColor={color}>
      <Text variant="heading" color="onFill" allowFontScaling={false}>
        {[...name][0]?.toUpperCase()}
      </Text>
    </Tile>
  );
}
