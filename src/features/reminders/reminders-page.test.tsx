import { act, fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '../../../test/render-app';
import { createPhone, runScript } from '../../../test/runner/script';

async function renderReminders(...commands) {
  const phone = await runScript(createPhone(), 'remind 10', ...commands);
  await renderApp(phone, '/reminders');
  return phone;
}

/** Clears the field, then types `text` one character at a time. */
async function typeMinutes(text) {
  for (let length = 0; length <= text.length; length++) {
    await act(async () =>
      fireEvent.changeText(screen.getByLabelText('Minutes before'), text.slice(0, length)),
    );
  }
}

const getStoredMinutes = (phone) => JSON.parse(phone.state.disk.settings).reminderMinutes;

test.each(['25', '٢٥', '۲۵', '२५', '২৫', ' 2 5 '])('typing %j stores 25 minutes', async (text) => {
  const phone = await renderReminders();
  await typeMinutes(text);
  expect(getStoredMinutes(phone)).toBe(25);
});

test.each(['', '0', '75', '2.5', 'ten'])(
  'typing %j shows an error and keeps the stored value',
  async (text) => {
    const phone = await renderReminders();
    await typeMinutes(text);
    expect(
      screen.getByText('Enter a whole number from 1 to 60. It is still set to 10.'),
    ).toBeVisible();
    expect(getStoredMinutes(phone)).toBe(10);
  },
);

test('the controls are disabled without the notification permission', async () => {
  await renderReminders('revoke notifications');
  expect(screen.getAllByRole('switch', { disabled: true })).toHaveLength(7);
  expect(screen.getByLabelText('Minutes before')).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Send test notification' })).toBeDisabled();
});
