import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { TOUCH_TARGET } from '@/constants/tokens';

export interface TappableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: big enough for a thumb, and dimmed while pressed or disabled. */
export function Tappable({ style, disabled, ...rest }: TappableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  dimmed: { opacity: 0.55 },
});
