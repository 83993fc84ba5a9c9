import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, type Tone } from '@/constants/tokens';
import { useLanguage } from '@/hooks/use-language';
import { usePalette } from '@/hooks/use-palette';

export type Glyph = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: Glyph;
  tone?: Tone;
  size?: number;
}

const MIRRORED: Partial<Record<Glyph, Glyph>> = {
  'chevron-back': 'chevron-forward',
  'chevron-forward': 'chevron-back',
};

export function Icon({ name, tone = 'accent', size = 20 }: IconProps): ReactElement {
  const palette = usePalette();
  const glyph = useLanguage().direction === 'rtl' ? (MIRRORED[name] ?? name) : name;
  return <Ionicons name={glyph} size={size} color={palette[tone]} aria-hidden />;
}

export function IconTile({ size = 40, ...icon }: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: palette.raised }]}>
      <Icon size={size / 2} {...icon} />
    </View>
  );
}

export function Chevron(): ReactElement {
  return <Icon name="chevron-forward" tone="muted" size={18} />;
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.badge, alignItems: 'center', justifyContent: 'center' },
});
