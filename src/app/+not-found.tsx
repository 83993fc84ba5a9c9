import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useSamtState } from '@/features/state/samt-context';

export default function UnknownLink(): ReactElement {
  return <Redirect href={useSamtState((state) => state.onboardingDone) ? '/' : '/onboarding'} />;
}
