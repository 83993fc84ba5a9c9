import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '../../../test/render-app';
import { createPhone, runScript } from '../../../test/runner/script';

async function skipOnboarding() {
  await renderApp(
    await runScript(
      createPhone({ preferences: {} }),
      'revoke dnd',
      'revoke exact',
      'revoke notifications',
    ),
  );
  for (const name of ['Continue', 'Not now', 'Not now', 'Skip']) {
    await act(async () => fireEvent.press(screen.getByRole('button', { name })));
  }
}

test('onboarding ends on the prayer list when no permission is granted', async () => {
  await skipOnboarding();
  expect(screen.getByRole('heading', { name: 'Prayer windows' })).toBeVisible();
});

test('after onboarding, Home is the only screen under the prayer list', async () => {
  await skipOnboarding();
  await act(async () => router.back());
  expect(screen.getByRole('switch', { name: 'Automatic silencing' })).toBeVisible();
  expect(router.canGoBack()).toBe(false);
});
