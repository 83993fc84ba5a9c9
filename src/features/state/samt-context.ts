import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useLanguageCode } from '@/hooks/use-language';
import type { TimePicker } from '@/lib/time-picker';
import { createTimeText, type TimeText } from '@/lib/time-text';

import type { Samt, SamtState } from './samt';

export type SamtOnScreen = Samt & { TimePicker: TimePicker };

export const SamtContext = createContext<SamtOnScreen | null>(null);

export function useSamt(): SamtOnScreen {
  const samt = use(SamtContext);
  if (!samt) throw new Error('Screens must be inside SamtProvider');
  return samt;
}

export function useSamtState<T>(select: (state: SamtState) => T): T {
  return useStore(useSamt().state, select);
}

export function useTimeText(): TimeText {
  const { t } = useTranslation();
  const language = useLanguageCode();
  const uses24Hours = useSamtState((state) => state.uses24Hours);
  return createTimeText(t, language, uses24Hours);
}
