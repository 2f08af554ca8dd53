import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

const DEFAULT_PRESSED_STYLE: ViewStyle = { opacity: 0.65 };

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role and visible feedback while pressed. */
export function Touchable({ style, pressedStyle = DEFAULT_PRESSED_STYLE, ...props }: TouchableProps): ReactNode {
  return <Pressable role="button" style={({ pressed }) => [style, pressed && pressedStyle]} {...props} />;
}
