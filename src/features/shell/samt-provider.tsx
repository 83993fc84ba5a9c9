import { useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';

import { createSamt } from '@/features/state/samt';
import { SamtContext } from '@/features/state/samt-context';
import { LanguageContext } from '@/hooks/use-language';
import { languageOf } from '@/lib/i18n';
import type { Services } from '@/lib/services';
import type { TimePicker } from '@/lib/time-picker';

export interface SamtProps {
  services: Services;
  TimePicker: TimePicker;
}

export function SamtProvider({
  services,
  TimePicker,
  children,
}: SamtProps & { children: ReactNode }): ReactElement {
  const [samt] = useState(() => ({ ...createSamt(services), TimePicker }));
  const { i18n } = useTranslation(undefined, { i18n: samt.i18n });
  return (
    <SamtContext value={samt}>
      <I18nextProvider i18n={samt.i18n}>
        <LanguageContext value={languageOf(i18n)}>{children}</LanguageContext>
      </I18nextProvider>
    </SamtContext>
  );
}
