import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { TYPEFACES } from '@/constants/typefaces';
import { keepFresh } from '@/features/state/keep-fresh';
import { launch } from '@/features/state/launch';
import { useSamt } from '@/features/state/samt-context';

/** Holds the splash screen until the first screen can be drawn right, and says when that is. */
export function useLaunch(): boolean {
  const samt = useSamt();
  const [outcome, setOutcome] = useState<{ error?: unknown } | null>(null);

  useEffect(() => {
    Promise.all([loadAsync({ ...TYPEFACES, ...Ionicons.font }), launch(samt)]).then(
      () => setOutcome({}),
      (error: unknown) => setOutcome({ error }),
    );
  }, [samt]);

  useEffect(() => {
    if (!outcome) return;
    hideSplash();
    return keepFresh(samt);
  }, [outcome, samt]);

  if (outcome?.error) throw outcome.error;
  return outcome !== null;
}
