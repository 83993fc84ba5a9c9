import type { ReactElement } from 'react';
import { Image } from 'react-native';

import { usePalette } from '@/hooks/use-palette';

export function Mark({ size }: { size: number }): ReactElement {
  const palette = usePalette();
  return (
    <Image
      aria-hidden
      source={require('@/assets/images/splash-dark.png')}
      tintColor={palette.accent}
      style={{ width: size, height: size }}
    />
  );
}
