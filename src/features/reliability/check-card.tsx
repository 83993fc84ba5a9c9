import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/ui/button';
import { Group, GROUP_BLOCK } from '@/components/ui/group';
import { StatusLine, type StatusLineProps } from '@/components/ui/status-line';
import { describeRow } from '@/features/activity/describe-row';
import { showingFailure } from '@/features/state/feedback';
import { useSamt, useSamtState } from '@/features/state/samt-context';
import type { WindowId } from '@/features/windows/prayer-window';
import { windowName } from '@/features/windows/window-text';

import { startCheck } from './check-actions';

export function CheckCard(): ReactElement {
  const { t } = useTranslation();
  const samt = useSamt();
  const isUnderWay = useSamtState((state) => state.check !== null);
  const isSilent = useSamtState(
    ({ silence }) => silence?.windowId === 'test' && silence.phase === 'held',
  );
  const verdict = useSamtState((state) => state.log.find((row) => row.action === 'test'));
  const [inTheWay, setInTheWay] = useState<WindowId | null>(null);

  function progress(): StatusLineProps | null {
    if (isUnderWay)
      return {
        state: 'busy',
        label: t(isSilent ? 'check.running' : 'check.waiting'),
        hint: t('check.lockScreen'),
      };
    if (inTheWay)
      return { state: 'bad', label: t('check.tooClose', { prayer: windowName(inTheWay, t) }) };
    if (!verdict) return null;
    const { sentence, advice } = describeRow(verdict, t);
    return { state: verdict.detail === 'pass' ? 'good' : 'bad', label: sentence, hint: advice };
  }

  const status = progress();
  return (
    <Group title={t('check.title')}>
      <View style={GROUP_BLOCK}>
        <AppText size="hint" tone="muted">
          {t('check.about')}
        </AppText>
        {status && <StatusLine {...status} />}
        <Button
          label={t('check.run')}
          onPress={() => showingFailure(samt, startCheck(samt).then(setInTheWay))}
          disabled={isUnderWay}
        />
      </View>
    </Group>
  );
}
