import type { Samt } from '@/features/state/samt';

const ONBOARDING_KEY = 'onboardingDone';

export async function loadOnboardingFlag({ services, state }: Samt): Promise<void> {
  state.setState({
    onboardingDone: (await services.preferences.getItem(ONBOARDING_KEY)) === 'true',
  });
}

export async function finishOnboarding({ services, state }: Samt): Promise<void> {
  await services.preferences.setItem(ONBOARDING_KEY, 'true');
  state.setState({ onboardingDone: true });
}
