import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN, RADIUS, SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { AppText } from './app-text';
import { DirectedView } from './directed-view';
import { Button } from './ui/button';

interface SheetProps {
  title: string;
  onCancel(): void;
}

/** A dialog at the bottom, open while mounted. The system's alert would not follow the app's direction. */
export function Sheet({
  title,
  onCancel,
  children,
}: SheetProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent aria-label={title} onRequestClose={onCancel}>
      <DirectedView
        style={[styles.scrim, { backgroundColor: palette.scrim, paddingTop: insets.top }]}
      >
        <ScrollView
          style={[styles.sheet, { backgroundColor: palette.card }]}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACE.lg }]}
        >
          <AppText role="heading" size="heading" bold centered>
            {title}
          </AppText>
          {children}
          <Button kind="plain" label={t('common.cancel')} onPress={onCancel} />
        </ScrollView>
        <Pressable aria-hidden tabIndex={-1} onPress={onCancel} style={styles.outside} />
      </DirectedView>
    </Modal>
  );
}

interface ConfirmSheetProps extends SheetProps {
  body: string;
  confirmLabel: string;
  onConfirm(): void;
}

/** Asks before something is lost. */
export function ConfirmSheet({
  body,
  confirmLabel,
  onConfirm,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet {...sheet}>
      <AppText tone="muted" centered>
        {body}
      </AppText>
      <Button kind="danger" label={confirmLabel} onPress={onConfirm} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that the sheet comes first for the focus and last on the screen.
  scrim: { flexDirection: 'column-reverse' },
  outside: { flex: 1 },
  sheet: {
    ...COLUMN,
    maxWidth: 480,
    flexGrow: 0,
    // Android's scroll view ignores start and end corners.
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
  },
  content: { gap: SPACE.md, padding: SPACE.xl },
});
