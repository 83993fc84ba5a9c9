import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/sheet';

/** Asks before the screen is left with unsaved changes, by its own back button or the system's. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setLeaving(data.action));

  if (!leaving) return null;
  return (
    <ConfirmSheet
      title={t('editor.discardTitle')}
      body={t('editor.discardBody')}
      confirmLabel={t('editor.discardConfirm')}
      onConfirm={() => navigation.dispatch(leaving)}
      onCancel={() => setLeaving(null)}
    />
  );
}
