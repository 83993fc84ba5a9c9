import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { StatusLine } from '@/components/ui/status-line';
import { Tappable } from '@/components/ui/tappable';
import { RADIUS, SPACE } from '@/constants/tokens';
import { useSamt, useSamtState, useTimeText } from '@/features/state/samt-context';
import { usePalette } from '@/hooks/use-palette';

import {
  crossesMidnight,
  hasTimes,
  lengthOf,
  type WindowDraft,
  type WindowId,
} from './prayer-window';
import { pickerTimes, withStart } from './window-drafts';
import type { Refusal } from './window-rules';
import { refusalText } from './window-text';

const FIELDS = ['start', 'end'] as const;

interface TimeFieldsProps {
  id: WindowId;
  draft: WindowDraft;
  refusal: Refusal | null;
  onChange(draft: WindowDraft): void;
}

/** The start and the end, each opening the picker, over their length or what is wrong with them. */
export function TimeFields({ id, draft, refusal, onChange }: TimeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { TimePicker } = useSamt();
  const windows = useSamtState((state) => state.windows);
  const text = useTimeText();
  const palette = usePalette();
  const [picking, setPicking] = useState<(typeof FIELDS)[number] | null>(null);
  const colors = {
    backgroundColor: palette.card,
    borderColor: refusal ? palette.danger : palette.line,
  };

  function pick(minute: number): void {
    onChange(
      picking === 'start' ? withStart(id, windows, draft, minute) : { ...draft, endMin: minute },
    );
    setPicking(null);
  }

  return (
    <View style={styles.block}>
      <View style={styles.fields}>
        {FIELDS.map((field) => {
          const minute = draft[`${field}Min`];
          return (
            <Tappable key={field} onPress={() => setPicking(field)} style={[styles.field, colors]}>
              <AppText size="hint" tone="muted" centered>
                {t(`editor.${field}`)}
              </AppText>
              <AppText size="heading" tone={minute === null ? 'accent' : 'ink'} bold centered>
                {minute === null ? t('editor.choose') : text.time(minute)}
              </AppText>
            </Tappable>
          );
        })}
      </View>
      {refusal && <StatusLine state="bad" label={refusalText(refusal, t, text)} />}
      {!refusal && hasTimes(draft) && (
        <View aria-live="polite">
          <AppText size="hint" tone="muted" centered>
            {t(crossesMidnight(draft) ? 'editor.lengthPastMidnight' : 'editor.length', {
              duration: text.duration(lengthOf(draft)),
            })}
          </AppText>
        </View>
      )}
      {picking && (
        <TimePicker
          title={t(`editor.${picking}`)}
          minuteOfDay={pickerTimes(id, windows, draft)[`${picking}Min`]}
          onConfirm={pick}
          onCancel={() => setPicking(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACE.md },
  fields: { flexDirection: 'row', gap: SPACE.sm },
  field: {
    flex: 1,
    gap: SPACE.xs,
    paddingVertical: SPACE.lg,
    paddingHorizontal: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
});
