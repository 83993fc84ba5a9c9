import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/page';

import { LanguageList } from './language-list';

export function LanguagePage(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('language.title')}>
      <LanguageList />
    </Page>
  );
}
