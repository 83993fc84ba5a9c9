import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { COLUMN, SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';
import { goBack } from '@/lib/navigation';

import { AppText } from './app-text';
import { IconButton } from './ui/button';

interface PageTitleProps {
  title: string;
  subtitle?: string;
}

/** An inner screen: a back button that stays put, over a scrolling title and content. */
export function Page({
  children,
  ...heading
}: PageTitleProps & { children: ReactNode }): ReactElement {
  return (
    <PageFrame>
      <BackBar />
      <PageScroll>
        <PageTitle {...heading} />
        {children}
      </PageScroll>
    </PageFrame>
  );
}

/** Keeps clear of the system bars and the keyboard, for which an edge-to-edge window does not shrink. */
export function PageFrame({ children }: { children: ReactNode }): ReactElement {
  const palette = usePalette();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: palette.page }]}
    >
      <SafeAreaView style={styles.fill}>{children}</SafeAreaView>
    </KeyboardAvoidingView>
  );
}

export function PageScroll({ children, style }: ViewProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, style]}>
      {children}
    </ScrollView>
  );
}

export function BackBar({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <IconButton kind="plain" icon="chevron-back" label={t('common.back')} onPress={goBack} />
      {children}
    </View>
  );
}

export function PageTitle({ title, subtitle }: PageTitleProps): ReactElement {
  return (
    <View style={styles.title}>
      <AppText role="heading" size="title" bold centered>
        {title}
      </AppText>
      {subtitle && (
        <AppText size="hint" tone="muted" centered>
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    ...COLUMN,
    flexGrow: 1,
    gap: SPACE.xl,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.xl,
  },
  bar: {
    ...COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 56,
    paddingHorizontal: SPACE.xs,
  },
  title: { gap: SPACE.xs, paddingHorizontal: SPACE.sm },
});
