import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { showingFailure } from '@/features/state/feedback';
import { useSamt, useSamtState } from '@/features/state/samt-context';

import { askFor, type Permission } from './permission-actions';

export function PermissionBanner({ permission }: { permission: Permission }): ReactElement | null {
  const { t } = useTranslation();
  const samt = useSamt();
  const isGranted = useSamtState((state) => state[permission]);
  if (isGranted) return null;
  return (
    <Notice
      urgent
      title={t(`permissions.${permission}.missing`)}
      hint={t(`permissions.${permission}.consequence`)}
      onPress={() => showingFailure(samt, askFor(samt, permission))}
    />
  );
}
