import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';

import { RADIUS } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { Chevron, IconTile, type Glyph } from './icon';
import { ROW, RowText } from './row';
import { Tappable } from './tappable';

export function LinkCard({
  href,
  icon,
  label,
}: {
  href: Href;
  icon: Glyph;
  label: string;
}): ReactElement {
  const palette = usePalette();
  return (
    <Tappable
      onPress={() => router.navigate(href)}
      style={[ROW, { borderRadius: RADIUS.card, backgroundColor: palette.card }]}
    >
      <IconTile name={icon} />
      <RowText label={label} />
      <Chevron />
    </Tappable>
  );
}
