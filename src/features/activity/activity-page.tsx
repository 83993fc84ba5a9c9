import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { CenteredMessage } from '@/components/centered-message';
import { BackBar, PageFrame, PageTitle } from '@/components/page';
import { ConfirmSheet } from '@/components/sheet';
import { Button } from '@/components/ui/button';
import { SectionTitle } from '@/components/ui/group';
import { Icon } from '@/components/ui/icon';
import { ROW, RowText } from '@/components/ui/row';
import { COLUMN, RADIUS, SPACE } from '@/constants/tokens';
import type { LogRow } from '@/features/state/engine-records';
import { showingFailure } from '@/features/state/feedback';
import { useSamt, useSamtState, useTimeText } from '@/features/state/samt-context';
import { usePalette } from '@/hooks/use-palette';
import { minuteOfDay, wallClock } from '@/lib/wall-clock';

import { clearLog } from './activity-actions';
import { describeRow } from './describe-row';
import { groupByDay, type LogDay } from './log-days';

export function ActivityPage(): ReactElement {
  const { t } = useTranslation();
  const samt = useSamt();
  const log = useSamtState((state) => state.log);
  const now = useSamtState((state) => state.now);
  const [isAsking, setAsking] = useState(false);

  function clear(): void {
    setAsking(false);
    showingFailure(samt, clearLog(samt));
  }

  return (
    <PageFrame>
      <BackBar>
        {log.length > 0 && (
          <Button kind="plain" label={t('activity.clear')} onPress={() => setAsking(true)} />
        )}
      </BackBar>
      <SectionList
        // Its rows take no focus, so the list must, or a keyboard could not scroll it.
        tabIndex={0}
        sections={groupByDay(log, samt.services.silencer, now)}
        renderSectionHeader={({ section }) => <DayTitle {...section} />}
        renderItem={({ item }) => <Entry row={item} />}
        ListHeaderComponent={
          <PageTitle title={t('activity.title')} subtitle={t('activity.subtitle')} />
        }
        ListEmptyComponent={
          <View style={styles.empty}>
            <CenteredMessage
              icon="receipt-outline"
              title={t('activity.empty')}
              hint={t('activity.emptyHint')}
            />
          </View>
        }
        initialNumToRender={14}
        contentContainerStyle={styles.list}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('activity.clearTitle')}
          body={t('activity.clearBody')}
          confirmLabel={t('activity.clearConfirm')}
          onConfirm={clear}
          onCancel={() => setAsking(false)}
        />
      )}
    </PageFrame>
  );
}

function DayTitle({ day, daysAgo }: LogDay): ReactElement {
  const { t } = useTranslation();
  const text = useTimeText();
  return (
    <View style={styles.day}>
      <SectionTitle title={[t('time.today'), t('time.yesterday')][daysAgo] ?? text.date(day)} />
    </View>
  );
}

function Entry({ row }: { row: LogRow }): ReactElement {
  const { t } = useTranslation();
  const zone = useSamt().services.silencer;
  const text = useTimeText();
  const palette = usePalette();
  const { icon, tone, sentence, advice } = describeRow(row, t);
  return (
    <View
      accessible
      style={[
        ROW,
        styles.entry,
        { backgroundColor: palette[tone === 'danger' ? 'alertCard' : 'card'] },
      ]}
    >
      <Icon name={icon} tone={tone} />
      <RowText label={sentence} hint={advice} />
      <AppText size="hint" tone="muted">
        {text.time(minuteOfDay(wallClock(zone, row.at)))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { ...COLUMN, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xl },
  empty: { paddingTop: 3 * SPACE.xxl },
  day: { paddingTop: SPACE.xl },
  entry: { borderRadius: RADIUS.group, marginBottom: SPACE.xs },
});
