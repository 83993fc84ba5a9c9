import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText, type AppTextProps } from '@/components/app-text';
import { SPACE } from '@/constants/tokens';

/** The measures of a list row, whether it is a view, a button or a switch. */
export const ROW: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACE.md,
  minHeight: 56,
  paddingHorizontal: SPACE.lg,
  paddingVertical: SPACE.md,
};

/** A label over an optional hint, filling what is left of its row. */
export function RowText({
  label,
  hint,
  ...look
}: AppTextProps & { label: string; hint?: string }): ReactElement {
  return (
    <View style={styles.text}>
      <AppText {...look}>{label}</AppText>
      {hint && (
        <AppText size="hint" tone="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
