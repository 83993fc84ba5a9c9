import { act, screen } from 'expo-router/testing-library';

import { renderApp } from '../../../test/render-app';
import { createPhone, runScript } from '../../../test/runner/script';
import { SET_USUAL_WINDOWS } from '../../../test/runner/usual-windows';

async function renderHome(...commands) {
  const phone = await runScript(createPhone(), ...SET_USUAL_WINDOWS, ...commands);
  await renderApp(phone);
  return phone;
}

/** Advances the phone and the timers without a foreground event. */
function advanceOneMinute(phone) {
  return act(async () => {
    phone.advanceTo(phone.state.now + 60_000);
    await jest.advanceTimersByTimeAsync(60_000);
  });
}

test('Home shows a silence as soon as its alarm fires', async () => {
  const phone = await renderHome('at 15:29');
  await act(() => runScript(phone, 'at 15:30'));
  expect(await screen.findByText('Silenced for Asr until 16:00')).toBeVisible();
});

test("Home replaces Dhuhr with Jumu'ah when the date changes to Friday", async () => {
  await advanceOneMinute(await renderHome('at 23:59'));
  expect(screen.getByRole('button', { name: "Jumu'ah, 13:00–14:00, On" })).toBeVisible();
  expect(screen.queryByText('Dhuhr')).toBeNull();
});

test('Home detects a ringer change within a minute, without a broadcast', async () => {
  const phone = await renderHome('at 15:40');
  phone.sound.userSetsRinger('vibrate');
  await advanceOneMinute(phone);
  expect(screen.getByText('You changed the sound during Asr')).toBeVisible();
});

test('an open Home restores the sound when the end alarm is lost', async () => {
  const phone = await renderHome('at 15:59', 'hold-alarms');
  await advanceOneMinute(phone);
  await advanceOneMinute(phone);
  expect(phone.sound.heard).toBe('normal');
});
