import { loadLanguage } from '@/features/language/language-actions';
import { loadOnboardingFlag } from '@/features/onboarding/onboarding-actions';

import type { Samt } from './samt';
import { reconcile } from './store-sync';

/** All that happens behind the splash screen. The language comes first, as the plan holds its texts. */
export async function launch(samt: Samt): Promise<void> {
  await Promise.all([loadLanguage(samt), loadOnboardingFlag(samt)]);
  await reconcile(samt);
}
