import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CenteredMessage } from '@/components/centered-message';
import { PageFrame, PageScroll } from '@/components/page';
import { Button } from '@/components/ui/button';

/** Reads neither the store nor the phone, either of which may be what failed. */
export function CrashPage({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PageFrame>
      <PageScroll style={styles.middle}>
        <CenteredMessage icon="leaf-outline" title={t('crash.title')} hint={t('crash.body')} />
        <Button label={t('crash.restart')} onPress={retry} />
      </PageScroll>
    </PageFrame>
  );
}

const styles = StyleSheet.create({ middle: { justifyContent: 'center' } });
