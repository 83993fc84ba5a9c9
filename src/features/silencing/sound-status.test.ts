import { withAppOpen } from '../../../test/runner/actions';
import { createPhone, runScript } from '../../../test/runner/script';
import { nextEvent, soundStatus } from './sound-status';

async function getStateAfter(...commands) {
  const phone = await runScript(createPhone(), 'set asr 15:30-16:00', ...commands);
  return withAppOpen(phone, async (samt) => samt.state.getState());
}

test.each([
  [['at 15:29'], 'normal'],
  [['at 15:30'], 'silenced'],
  [['at 15:40', 'ringer vibrate'], 'changedByUser'],
  [['revoke dnd', 'at 15:40'], 'silenceFailed'],
  [['revoke exact', 'at 15:40'], 'silenceFailed'],
  [['fault ignores-ringer on', 'fault ignores-rule on', 'at 15:40'], 'silenceFailed'],
  [['revoke dnd', 'at 16:00'], 'normal'],
  [['at 15:40', 'revoke dnd', 'at 16:00'], 'restoreFailed'],
])('the status after %j is %s', async (commands, expectedKind) => {
  expect(soundStatus(await getStateAfter(...commands)).kind).toBe(expectedKind);
});

describe('the next event', () => {
  async function getNextEventAfter(...commands) {
    const state = await getStateAfter(...commands);
    return nextEvent(state.alarms, soundStatus(state));
  }

  test('is the end of an active silence', async () => {
    expect(await getNextEventAfter('at 15:40')).toMatchObject({ windowId: 'asr', kind: 'end' });
  });

  test('is not the end of a silence that the user overrode', async () => {
    expect(await getNextEventAfter('at 15:40', 'ringer normal')).toMatchObject({ kind: 'start' });
  });

  test('is the start of an adjacent window', async () => {
    expect(await getNextEventAfter('set maghrib 16:00-16:20', 'at 15:40')).toMatchObject({
      windowId: 'maghrib',
      kind: 'start',
    });
  });
});
