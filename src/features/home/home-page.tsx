import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Mark } from '@/components/mark';
import { PageFrame, PageScroll } from '@/components/page';
import { LinkCard } from '@/components/ui/link-card';
import { Notice } from '@/components/ui/notice';
import { SPACE } from '@/constants/tokens';
import { PermissionBanner } from '@/features/permissions/permission-banner';
import { useSamtState } from '@/features/state/samt-context';
import { enabledWindows } from '@/features/windows/prayer-window';

import { StatusCard } from './status-card';
import { TodayTable } from './today-table';

export function HomePage(): ReactElement {
  const { t } = useTranslation();
  const mayBeStarved = useSamtState(
    ({ windows, batteryExempt }) => !batteryExempt && enabledWindows(windows).length > 0,
  );
  return (
    <PageFrame>
      <PageScroll>
        <View style={styles.cards}>
          <View style={styles.masthead}>
            <Mark size={32} />
            <AppText role="heading" size="heading" bold>
              {t('common.appName')}
            </AppText>
          </View>
          <StatusCard />
          <PermissionBanner permission="policyAccess" />
          <PermissionBanner permission="exactAlarms" />
          {mayBeStarved && (
            <Notice
              icon="battery-half-outline"
              title={t('guide.homeNotice')}
              hint={t('guide.homeNoticeHint')}
              onPress={() => router.navigate('/reliability')}
            />
          )}
        </View>
        <TodayTable />
        <View style={styles.cards}>
          <LinkCard href="/prayers" icon="time-outline" label={t('prayers.title')} />
          <LinkCard href="/reminders" icon="notifications-outline" label={t('reminders.title')} />
          <LinkCard href="/reliability" icon="shield-checkmark-outline" label={t('guide.title')} />
          <LinkCard href="/activity" icon="receipt-outline" label={t('activity.title')} />
          <LinkCard href="/language" icon="language-outline" label={t('language.title')} />
        </View>
      </PageScroll>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACE.sm },
  masthead: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 56,
    marginTop: SPACE.sm,
    paddingHorizontal: SPACE.sm,
  },
});
