import type { TFunction } from 'i18next';

import type { Glyph } from '@/components/ui/icon';
import type { Tone } from '@/constants/tokens';
import type { LogRow } from '@/features/state/engine-records';
import { windowName } from '@/features/windows/window-text';

interface RowDescription {
  icon: Glyph;
  tone: Tone;
  sentence: string;
  advice?: string;
}

const TROUBLE = { icon: 'alert-circle-outline', tone: 'danger' } as const;

export function describeRow(row: LogRow, t: TFunction): RowDescription {
  const prayer = windowName(row.windowId, t);
  switch (row.action) {
    case 'silenced':
      return {
        icon: 'notifications-off-outline',
        tone: 'accent',
        sentence: t('activity.silenced', { prayer }),
      };
    case 'restored':
      return {
        icon: 'notifications-outline',
        tone: 'success',
        sentence: t(`activity.restored.${row.detail}`, { prayer }),
      };
    case 'skippedUserChange':
      return {
        icon: 'hand-left-outline',
        tone: 'muted',
        sentence: t(`activity.skipped.${row.detail}`, { prayer }),
      };
    case 'reminder':
      return { icon: 'alarm-outline', tone: 'muted', sentence: t('activity.reminder', { prayer }) };
    case 'error':
      return {
        ...TROUBLE,
        sentence: t(`problem.${row.detail}.what`, { prayer }),
        advice: t(`problem.${row.detail}.advice`),
      };
    case 'test': {
      const advice = t(`check.verdict.${row.detail}`);
      if (row.detail !== 'pass') return { ...TROUBLE, sentence: t('check.failed'), advice };
      return {
        icon: 'shield-checkmark-outline',
        tone: 'success',
        sentence: t('check.passed'),
        advice,
      };
    }
  }
}
