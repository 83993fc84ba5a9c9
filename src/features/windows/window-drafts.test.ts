import { parseRange } from '../../../test/runner/actions';
import { buildWindows } from '../../../test/window-builder';
import { firstDraft, withStart } from './window-drafts';

function pickStart(id, draft, startMin) {
  return withStart(id, buildWindows(), { enabled: true, ...draft }, startMin);
}

test("an unset Jumu'ah is suggested as Dhuhr plus 30 minutes", () => {
  expect(firstDraft('jumuah', buildWindows({ dhuhr: '13:00-13:20' }))).toEqual({
    ...parseRange('13:00-13:50'),
    enabled: true,
  });
});

test("the Jumu'ah suggestion is capped at 240 minutes", () => {
  expect(firstDraft('jumuah', buildWindows({ dhuhr: '12:00-15:50' }))).toMatchObject(
    parseRange('12:00-16:00'),
  );
});

test('picking the first start fills in an end 20 minutes later', () => {
  expect(pickStart('asr', { startMin: null, endMin: null }, 15 * 60)).toMatchObject(
    parseRange('15:00-15:20'),
  );
});

test("picking a new start keeps a valid window's length", () => {
  expect(pickStart('asr', parseRange('15:30-16:05'), 16 * 60)).toMatchObject(
    parseRange('16:00-16:35'),
  );
});

test('picking a start keeps an end that was picked first', () => {
  expect(pickStart('asr', { startMin: null, endMin: 16 * 60 }, 15 * 60)).toMatchObject(
    parseRange('15:00-16:00'),
  );
});

test('a filled-in end wraps past midnight', () => {
  expect(pickStart('isha', { startMin: null, endMin: null }, 23 * 60 + 50)).toMatchObject(
    parseRange('23:50-00:10'),
  );
});
