import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '@/components/app-text';
import { RADIUS, SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

/** The measures of a part of a group that stacks its content. */
export const GROUP_BLOCK = { gap: SPACE.md, padding: SPACE.lg };

/** A card of rows with a line between each two, under an optional title. */
export function Group({ title, children, ...card }: ViewProps & { title?: string }): ReactElement {
  const palette = usePalette();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {title && <SectionTitle title={title} />}
      <View style={[styles.card, { backgroundColor: palette.card }]} {...card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={[styles.line, { backgroundColor: palette.line }]} />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" aria-level={2} size="hint" tone="muted" bold style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.group, overflow: 'hidden' },
  line: { height: StyleSheet.hairlineWidth, marginHorizontal: SPACE.lg },
  title: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
