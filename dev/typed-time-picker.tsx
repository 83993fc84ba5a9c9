import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Sheet } from '@/components/sheet';
import { Button } from '@/components/ui/button';
import { SPACE } from '@/constants/tokens';
import { useSamtState } from '@/features/state/samt-context';
import type { TimePickerProps } from '@/lib/time-picker';
import { twoDigits } from '@/lib/time-text';

import { Dial, readDial } from './dial';

const MINUTES = { least: 0, most: 59 };

/** Stands in for the phone's wheel, which has no web form. */
export function TypedTimePicker({
  title,
  minuteOfDay,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const uses24Hours = useSamtState((state) => state.uses24Hours);
  const firstHour = Math.floor(minuteOfDay / 60);
  const [hourText, setHourText] = useState(
    twoDigits(uses24Hours ? firstHour : firstHour % 12 || 12),
  );
  const [minuteText, setMinuteText] = useState(twoDigits(minuteOfDay % 60));
  const [half, setHalf] = useState<'am' | 'pm'>(firstHour < 12 ? 'am' : 'pm');

  const hours = uses24Hours ? { least: 0, most: 23 } : { least: 1, most: 12 };
  const hour = readDial(hourText, hours);
  const minute = readDial(minuteText, MINUTES);

  function confirm(): void {
    if (hour === null || minute === null) return;
    const hourOfDay = uses24Hours ? hour : (hour % 12) + (half === 'pm' ? 12 : 0);
    onConfirm(hourOfDay * 60 + minute);
  }

  return (
    <Sheet title={title} onCancel={onCancel}>
      {/* A clock reads left to right in every language. */}
      <View style={[styles.line, { direction: 'ltr' }]}>
        <Dial
          label={t('picker.hour')}
          text={hourText}
          range={hours}
          onChange={setHourText}
          onSubmit={confirm}
        />
        <AppText size="title" bold script="latin" style={styles.colon}>
          :
        </AppText>
        <Dial
          label={t('picker.minute')}
          text={minuteText}
          range={MINUTES}
          onChange={setMinuteText}
          onSubmit={confirm}
        />
      </View>
      {!uses24Hours && (
        <View style={styles.line}>
          {(['am', 'pm'] as const).map((option) => (
            <Button
              key={option}
              kind={option === half ? 'secondary' : 'plain'}
              icon={option === half ? 'checkmark' : undefined}
              label={t(`time.${option}`, { time: '' }).trim()}
              onPress={() => setHalf(option)}
            />
          ))}
        </View>
      )}
      <Button
        label={t('picker.confirm')}
        onPress={confirm}
        disabled={hour === null || minute === null}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', justifyContent: 'center', gap: SPACE.md, marginBottom: SPACE.sm },
  colon: { paddingTop: SPACE.md },
});
