import { LocaleProvider, router, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState, type ReactElement } from 'react';
import { I18nManager } from 'react-native';

import { DirectedView } from '@/components/directed-view';
import { ToastHost } from '@/components/toasts';
import { useSamtState } from '@/features/state/samt-context';
import { useLanguage } from '@/hooks/use-language';
import { usePalette } from '@/hooks/use-palette';

import { useLaunch } from './use-launch';

export function AppFrame(): ReactElement | null {
  const isReady = useLaunch();
  const { direction } = useLanguage();
  const { page } = usePalette();

  useEffect(() => void setBackgroundColorAsync(page), [page]);

  // From the next launch on, this also turns what Android draws itself.
  useEffect(() => {
    if (!isReady) return;
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
  }, [direction, isReady]);

  if (!isReady) return null;
  return (
    <DirectedView style={{ backgroundColor: page }}>
      <StatusBar style="auto" />
      <LocaleProvider direction={direction}>
        <Screens />
      </LocaleProvider>
      <ToastHost />
    </DirectedView>
  );
}

function Screens(): ReactElement {
  const { page } = usePalette();
  const onboardingDone = useSamtState((state) => state.onboardingDone);
  const [isFirstLaunch] = useState(!onboardingDone);

  // The guard has put Home in onboarding's place, so Back from the list leads there.
  useEffect(() => {
    if (isFirstLaunch && onboardingDone) router.push('/prayers');
  }, [isFirstLaunch, onboardingDone]);

  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: page } }}>
      <Stack.Protected guard={onboardingDone}>
        <Stack.Screen name="index" />
        <Stack.Screen name="prayers/index" />
        <Stack.Screen name="prayers/[id]" />
        <Stack.Screen name="reminders" />
        <Stack.Screen name="reliability" />
        <Stack.Screen name="activity" />
        <Stack.Screen name="language" />
      </Stack.Protected>
      <Stack.Protected guard={!onboardingDone}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}
