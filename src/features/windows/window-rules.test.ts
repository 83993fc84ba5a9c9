import { buildWindows } from '../../../test/window-builder';
import { refusalOf } from './window-rules';

function validateWindow(id, range, otherRanges = {}) {
  return refusalOf(buildWindows({ [id]: range })[id], buildWindows(otherRanges));
}

test.each(['15:30-15:35', '12:00-16:00'])('a window at a length limit is accepted: %s', (range) => {
  expect(validateWindow('asr', range)).toBeNull();
});

test.each(['15:30-15:30', '15:30-15:34', '12:00-16:01'])(
  'a window outside 5 to 240 minutes is refused: %s',
  (range) => {
    expect(validateWindow('asr', range)).toEqual({ reason: 'duration' });
  },
);

test('a window without times is refused', () => {
  expect(validateWindow('asr', undefined)).toEqual({ reason: 'unset' });
});

test('Isha may cross midnight', () => {
  expect(validateWindow('isha', '23:45-00:15')).toBeNull();
});

test.each(['fajr', 'dhuhr', 'asr', 'maghrib', 'jumuah'])('%s may not cross midnight', (id) => {
  expect(validateWindow(id, '23:45-00:15')).toEqual({ reason: 'midnight' });
});

test.each(['15:59-16:20', '15:10-15:31', '15:40-15:50', '15:00-17:00'])(
  'an overlap names the other prayer: %s',
  (range) => {
    expect(validateWindow('maghrib', range, { asr: '15:30-16:00' })).toMatchObject({
      reason: 'overlap',
      other: { id: 'asr' },
    });
  },
);

test('adjacent windows do not overlap', () => {
  expect(validateWindow('maghrib', '16:00-16:20', { asr: '15:30-16:00' })).toBeNull();
});

test.each(['asr', 'maghrib'])('an overlap is accepted while %s is disabled', (disabledId) => {
  const windows = buildWindows({ asr: '15:30-16:00', maghrib: '15:50-16:20' });
  windows[disabledId].enabled = false;
  expect(refusalOf(windows.maghrib, windows)).toBeNull();
});

test("an Isha that crosses midnight overlaps the next day's Fajr", () => {
  expect(validateWindow('fajr', '02:00-02:20', { isha: '23:30-02:10' })).toMatchObject({
    other: { id: 'isha' },
  });
});

test("Jumu'ah may overlap Dhuhr, which it replaces", () => {
  expect(validateWindow('jumuah', '12:30-13:30', { dhuhr: '13:00-13:20' })).toBeNull();
});

test("Jumu'ah may not overlap Asr", () => {
  expect(validateWindow('jumuah', '14:00-15:45', { asr: '15:30-16:00' })).toMatchObject({
    other: { id: 'asr' },
  });
});

test("a Jumu'ah no longer than Dhuhr is refused", () => {
  expect(validateWindow('jumuah', '12:30-12:50', { dhuhr: '13:00-13:20' })).toEqual({
    reason: 'jumuahLength',
    jumuahMin: 20,
    dhuhrMin: 20,
  });
});

test("a Dhuhr longer than Jumu'ah is refused", () => {
  expect(validateWindow('dhuhr', '13:00-14:00', { jumuah: '12:30-13:20' })).toEqual({
    reason: 'jumuahLength',
    jumuahMin: 50,
    dhuhrMin: 60,
  });
});
