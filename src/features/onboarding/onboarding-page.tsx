import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackBar, PageFrame, PageScroll } from '@/components/page';
import { Button } from '@/components/ui/button';
import { COLUMN, RADIUS, SPACE } from '@/constants/tokens';
import { askFor, PERMISSIONS } from '@/features/permissions/permission-actions';
import { showingFailure } from '@/features/state/feedback';
import { useSamt, useSamtState } from '@/features/state/samt-context';
import { usePalette } from '@/hooks/use-palette';

import { finishOnboarding } from './onboarding-actions';
import { PermissionStep, WelcomeStep } from './onboarding-steps';

/** The language comes first, and asks for no permission. */
const STEPS = [undefined, ...PERMISSIONS];

/** Each step is pushed onto the stack, so that the system's Back button goes one step back. */
export function OnboardingPage(): ReactElement {
  const { t } = useTranslation();
  const samt = useSamt();
  const { step } = useLocalSearchParams();
  const permission = PERMISSIONS.find((candidate) => candidate === step);
  const isMissing = useSamtState((state) => permission !== undefined && !state[permission]);
  const index = STEPS.indexOf(permission);

  function goOn(): void {
    const next = STEPS[index + 1];
    if (next) router.push({ pathname: '/onboarding', params: { step: next } });
    else showingFailure(samt, finishOnboarding(samt));
  }

  return (
    <PageFrame>
      {permission && <BackBar />}
      <PageScroll style={styles.body}>
        {permission ? <PermissionStep permission={permission} /> : <WelcomeStep />}
      </PageScroll>
      <View style={styles.footer}>
        <Dots current={index} />
        {permission && isMissing ? (
          <>
            <Button
              label={t('onboarding.grant')}
              onPress={() => showingFailure(samt, askFor(samt, permission))}
            />
            <Button
              kind="plain"
              label={t(permission === 'notifications' ? 'onboarding.skip' : 'onboarding.notNow')}
              onPress={goOn}
            />
          </>
        ) : (
          <Button label={t('onboarding.continue')} onPress={goOn} />
        )}
      </View>
    </PageFrame>
  );
}

function Dots({ current }: { current: number }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.step', { step: current + 1, total: STEPS.length })}
      style={styles.dots}
    >
      {STEPS.map((_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index === current
              ? { width: 20, backgroundColor: palette.accent }
              : { backgroundColor: palette.line },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { justifyContent: 'center', paddingTop: SPACE.xxl },
  footer: { ...COLUMN, gap: SPACE.xs, padding: SPACE.lg },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: SPACE.sm, marginBottom: SPACE.md },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
});
