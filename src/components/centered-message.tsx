import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/tokens';

import { AppText } from './app-text';
import { IconTile, type Glyph } from './ui/icon';

export function CenteredMessage({
  icon,
  title,
  hint,
}: {
  icon: Glyph;
  title: string;
  hint: string;
}): ReactElement {
  return (
    <View style={styles.message}>
      <IconTile name={icon} size={56} />
      <AppText role="heading" size="heading" bold centered>
        {title}
      </AppText>
      <AppText tone="muted" centered>
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: SPACE.md, paddingHorizontal: SPACE.sm },
});
