import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { Tappable, type TappableProps } from './tappable';

interface ToggleProps extends Pick<TappableProps, 'disabled' | 'style' | 'accessibilityHint'> {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  onTone?: 'accent' | 'gold';
  /** Shown before the switch, and part of what can be tapped. */
  children?: ReactNode;
}

export function Toggle({
  label,
  value,
  onChange,
  onTone = 'accent',
  children,
  style,
  ...rest
}: ToggleProps): ReactElement {
  const palette = usePalette();
  const track = {
    backgroundColor: value ? palette[onTone] : undefined,
    borderColor: palette[value ? onTone : 'outline'],
    justifyContent: value ? 'flex-end' : 'flex-start',
  } as const;
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.control, style]}
      {...rest}
    >
      {children}
      <View style={[styles.track, track]}>
        <View
          testID="thumb"
          style={[
            styles.thumb,
            value
              ? { backgroundColor: palette.switchThumb }
              : { backgroundColor: palette.outline, transform: [{ scale: 0.75 }] },
          ]}
        />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  track: { flexDirection: 'row', width: 52, padding: 2, borderWidth: 2, borderRadius: RADIUS.pill },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill },
});
