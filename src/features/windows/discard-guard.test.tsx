import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '../../../test/render-app';
import { createPhone, runScript } from '../../../test/runner/script';

const pressControl = (role, name) =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));
// Android's Back button dispatches the same navigation action.
const navigateBack = () => act(async () => router.back());

async function renderEditor() {
  await renderApp(await runScript(createPhone(), 'set asr 15:30-16:00'), '/prayers');
  await pressControl('button', 'Asr');
}

async function navigateBackWithChanges() {
  await renderEditor();
  await pressControl('switch', 'Enabled');
  await navigateBack();
}

test('an unchanged editor closes without a confirmation', async () => {
  await renderEditor();
  await navigateBack();
  expect(screen.getByRole('heading', { name: 'Prayer windows' })).toBeVisible();
});

test('cancelling the confirmation keeps the draft', async () => {
  await navigateBackWithChanges();
  await pressControl('button', 'Cancel');
  expect(screen.getByRole('switch', { name: 'Enabled' })).not.toBeChecked();
});

test('discarding the draft leaves the stored window unchanged', async () => {
  await navigateBackWithChanges();
  await pressControl('button', 'Discard changes');
  expect(screen.getByRole('switch', { name: 'Silence for Asr' })).toBeChecked();
});
