import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { RADIUS, SPACE, type Tone } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { Icon, type Glyph } from './icon';
import { Tappable } from './tappable';

type ButtonKind = 'primary' | 'secondary' | 'danger' | 'plain';

const KINDS: Record<ButtonKind, { fill?: Tone; tone: Tone }> = {
  primary: { fill: 'gold', tone: 'onGold' },
  secondary: { fill: 'raised', tone: 'accent' },
  danger: { fill: 'danger', tone: 'page' },
  plain: { tone: 'accent' },
};

interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: ButtonKind;
  icon?: Glyph;
  disabled?: boolean;
}

export function Button({ label, kind = 'primary', icon, ...press }: ButtonProps): ReactElement {
  const palette = usePalette();
  const { fill, tone } = KINDS[kind];
  return (
    <Tappable
      style={[styles.pill, styles.wide, fill && { backgroundColor: palette[fill] }]}
      {...press}
    >
      {icon && <Icon name={icon} tone={tone} />}
      <AppText bold centered tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

/** Shows only its icon. The label is for screen readers. */
export function IconButton({
  label,
  kind = 'secondary',
  icon,
  ...press
}: ButtonProps & { icon: Glyph }): ReactElement {
  const palette = usePalette();
  const { fill, tone } = KINDS[kind];
  return (
    <Tappable
      aria-label={label}
      style={[styles.pill, fill && { backgroundColor: palette[fill] }]}
      {...press}
    >
      <Icon name={icon} tone={tone} size={26} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  wide: { minHeight: 52, gap: SPACE.sm, paddingHorizontal: SPACE.xl, paddingVertical: SPACE.xs },
  label: { flexShrink: 1 },
});
