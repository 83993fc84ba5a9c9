import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { RADIUS, SPACE } from '@/constants/tokens';
import { usePalette } from '@/hooks/use-palette';

import { StatusLine } from './ui/status-line';

const CONFIG: ToastConfig = {
  good: (toast) => <ToastCard {...toast} state="good" />,
  bad: (toast) => <ToastCard {...toast} state="bad" />,
};

export function showToast(state: 'good' | 'bad', text: string): void {
  Toast.show({ type: state, text1: text, visibilityTime: state === 'good' ? 2500 : 6000 });
}

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast config={CONFIG} type="good" position="bottom" bottomOffset={insets.bottom + SPACE.lg} />
  );
}

function ToastCard({
  state,
  text1,
  isVisible,
}: ToastConfigParams<unknown> & { state: 'good' | 'bad' }): ReactElement | null {
  const palette = usePalette();
  if (!isVisible || !text1) return null;
  return (
    <View style={[styles.card, { backgroundColor: palette.raised, borderColor: palette.line }]}>
      <StatusLine state={state} label={text1} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Taps go through, so a toast never blocks the control under it.
  card: {
    width: '90%',
    maxWidth: 440,
    padding: SPACE.lg,
    borderWidth: 1,
    borderRadius: RADIUS.group,
    pointerEvents: 'none',
  },
});
