import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { CenteredMessage } from '@/components/centered-message';
import { Mark } from '@/components/mark';
import { PageTitle } from '@/components/page';
import { Icon, type Glyph } from '@/components/ui/icon';
import { RADIUS, SPACE, type Tone } from '@/constants/tokens';
import { LanguageList } from '@/features/language/language-list';
import type { Permission } from '@/features/permissions/permission-actions';
import { useSamtState } from '@/features/state/samt-context';
import { usePalette } from '@/hooks/use-palette';

const ICONS: Record<Permission, Glyph> = {
  policyAccess: 'notifications-off-outline',
  exactAlarms: 'alarm-outline',
  notifications: 'notifications-outline',
};

export function WelcomeStep(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.welcome}>
        <Mark size={72} />
        <PageTitle title={t('onboarding.welcome')} subtitle={t('onboarding.promise')} />
        <Pill icon="lock-closed-outline" tone="accent" label={t('onboarding.privacy')} />
      </View>
      <LanguageList />
    </>
  );
}

export function PermissionStep({ permission }: { permission: Permission }): ReactElement {
  const { t } = useTranslation();
  const isGranted = useSamtState((state) => state[permission]);
  return (
    <>
      <CenteredMessage
        icon={ICONS[permission]}
        title={t(`permissions.${permission}.name`)}
        hint={t(`permissions.${permission}.why`)}
      />
      <View role="status" aria-live="polite">
        {isGranted ? (
          <Pill icon="checkmark-circle" tone="success" label={t('onboarding.granted')} />
        ) : (
          <Pill icon="alert-circle-outline" tone="muted" label={t('onboarding.notGranted')} />
        )}
      </View>
    </>
  );
}

function Pill({ icon, tone, label }: { icon: Glyph; tone: Tone; label: string }): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.pill, { backgroundColor: palette.card }]}>
      <Icon name={icon} tone={tone} size={18} />
      <AppText size="hint" tone={tone} bold style={styles.pillLabel}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { alignItems: 'center', gap: SPACE.md },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: '100%',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.hero,
  },
  pillLabel: { flexShrink: 1 },
});
