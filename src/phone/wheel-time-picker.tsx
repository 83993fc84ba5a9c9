import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DatePicker from 'react-native-date-picker';

import { useLanguageCode } from '@/hooks/use-language';
import { usePalette } from '@/hooks/use-palette';
import type { LanguageCode } from '@/lib/languages';
import type { TimePickerProps } from '@/lib/time-picker';

/** The app writes Arabic with Western digits, as Tunisia does. Android's plain `ar` may not. */
const WHEEL_LOCALES: Partial<Record<LanguageCode, string>> = { ar: 'ar-TN' };

/** The wheel deals in dates. Pinned to UTC, its time of day cannot be bent by any zone. */
export function WheelTimePicker({
  title,
  minuteOfDay,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguageCode();
  const palette = usePalette();
  return (
    <DatePicker
      modal
      open
      mode="time"
      date={new Date(Date.UTC(2000, 0, 15, 0, minuteOfDay))}
      timeZoneOffsetInMinutes={0}
      locale={WHEEL_LOCALES[language] ?? language}
      is24hourSource="device"
      title={title}
      confirmText={t('picker.confirm')}
      cancelText={t('common.cancel')}
      buttonColor={palette.accent}
      dividerColor={palette.accent}
      onConfirm={(date) => onConfirm(date.getUTCHours() * 60 + date.getUTCMinutes())}
      onCancel={onCancel}
    />
  );
}
