import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/ui/button';
import { StatusLine } from '@/components/ui/status-line';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/tokens';
import {
  FEWEST_REMINDER_MINUTES,
  isReminderLead,
  MOST_REMINDER_MINUTES,
} from '@/features/state/settings';
import { useLanguage, useLanguageCode } from '@/hooks/use-language';
import { usePalette } from '@/hooks/use-palette';
import { parseWholeNumber, toOwnDigits } from '@/lib/digits';

interface MinutesFieldProps {
  minutes: number;
  disabled: boolean;
  onChange(minutes: number): void;
}

/** Saves as the user types, since Android gives no sure moment at which typing has ended. */
export function MinutesField({ minutes, disabled, onChange }: MinutesFieldProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const language = useLanguageCode();
  const { script } = useLanguage();
  const [typing, setTyping] = useState<{ text: string; minutesBefore: number } | null>(null);
  const isInvalid = typing !== null && !isReminderLead(parseWholeNumber(typing.text));

  function type(text: string): void {
    const minutesBefore = typing?.minutesBefore ?? minutes;
    const typed = parseWholeNumber(text);
    // "75" passes through "7", which must not be what stays stored.
    const next = isReminderLead(typed) ? typed : minutesBefore;
    setTyping({ text, minutesBefore });
    if (next !== minutes) onChange(next);
  }

  function stepTo(next: number): { disabled: boolean; onPress(): void } {
    return {
      disabled: disabled || !isReminderLead(next),
      onPress() {
        setTyping(null);
        onChange(next);
      },
    };
  }

  const look = {
    color: disabled ? palette.muted : palette.ink,
    backgroundColor: palette.page,
    borderColor: isInvalid ? palette.danger : palette.outline,
    fontFamily: `${script === 'nastaliq' ? 'arabic' : script}-bold`,
  };
  return (
    <View style={styles.block}>
      <View style={styles.line}>
        <AppText tone={disabled ? 'muted' : 'ink'}>{t('reminders.minutes')}</AppText>
        <View style={styles.stepper}>
          <IconButton icon="remove" label={t('reminders.fewer')} {...stepTo(minutes - 1)} />
          <TextInput
            aria-label={t('reminders.minutes')}
            aria-disabled={disabled}
            readOnly={disabled}
            inputMode="numeric"
            selectTextOnFocus
            selectionColor={palette.gold}
            value={typing?.text ?? toOwnDigits(String(minutes), language)}
            onChangeText={type}
            onBlur={() => isInvalid || setTyping(null)}
            style={[styles.input, look]}
          />
          <IconButton icon="add" label={t('reminders.more')} {...stepTo(minutes + 1)} />
        </View>
      </View>
      {isInvalid && (
        <StatusLine
          state="bad"
          label={t('reminders.minutesInvalid', {
            min: FEWEST_REMINDER_MINUTES,
            max: MOST_REMINDER_MINUTES,
            current: minutes,
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  input: {
    width: 64,
    minHeight: TOUCH_TARGET,
    padding: 0,
    borderWidth: 1,
    borderRadius: RADIUS.field,
    fontSize: 18,
    textAlign: 'center',
  },
});
