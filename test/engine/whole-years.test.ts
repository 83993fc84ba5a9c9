import { createPhone, runScript } from '../runner/script';
import { addLogListener } from './log-listener';

const SAMPLE_INTERVAL_MS = 15 * 60_000;
const YEAR_START = Date.parse('2027-01-01T00:00Z');
const YEAR_END = Date.parse('2028-01-01T00:00Z');
// Skips a window that is already running when the phone is set up.
const COMPARISON_START = Date.parse('2027-01-01T02:00Z');

// [start, length in minutes]. Starts are multiples of SAMPLE_INTERVAL_MS near the zones' transitions.
const SCHEDULES = [
  { fajr: ['00:15', 30], dhuhr: ['12:30', 15], jumuah: ['12:15', 60] },
  { fajr: ['01:45', 30], isha: ['23:15', 30] },
  { fajr: ['02:15', 60], isha: ['23:45', 30] },
];

const ZONES = [
  ['Africa/Cairo', 'transitions at midnight'],
  ['America/Santiago', 'southern transitions at midnight'],
  ['America/Havana', 'repeats the hour after midnight'],
  ['Australia/Lord_Howe', 'half-hour transitions'],
  ['Africa/Casablanca', 'negative shift for Ramadan'],
  ['Europe/London', 'transitions at 01:00 UTC'],
];

/** Samples the zone's wall time with `Intl` alone, independently of the engine and the simulator. */
function sampleWallTimes(timeZone) {
  const format = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const samples = [];
  for (let instant = YEAR_START; instant <= YEAR_END; instant += SAMPLE_INTERVAL_MS) {
    samples.push({ instant, wallTime: Date.parse(`${format.format(instant).replace(' ', 'T')}Z`) });
  }
  return samples;
}

/** Maps each wall time to one instant: the first if it is repeated, shifted by the gap if skipped. */
function resolveWallTimes(samples) {
  const resolved = [samples[0]];
  for (const sample of samples) {
    const previous = resolved.at(-1);
    for (
      let offset = SAMPLE_INTERVAL_MS;
      previous.wallTime + offset < sample.wallTime;
      offset += SAMPLE_INTERVAL_MS
    ) {
      resolved.push({ instant: previous.instant + offset, wallTime: previous.wallTime + offset });
    }
    if (sample.wallTime > previous.wallTime) resolved.push(sample);
  }
  return resolved;
}

function getExpectedEvents(samples, schedule) {
  const events = [];
  for (const { instant, wallTime } of resolveWallTimes(samples)) {
    const date = new Date(wallTime);
    const excludedId = date.getUTCDay() === 5 ? 'dhuhr' : 'jumuah';
    for (const [id, [start, lengthMin]] of Object.entries(schedule)) {
      if (id === excludedId || date.toISOString().slice(11, 16) !== start) continue;
      events.push([instant, `silenced ${id}`], [instant + lengthMin * 60_000, `restored ${id}`]);
    }
  }
  return events;
}

async function simulateYear(zone, schedule) {
  const events = [];
  const recordEvent = (row) => events.push([Date.parse(row.at), `${row.action} ${row.windowId}`]);
  const phone = createPhone(
    { zone, now: YEAR_START },
    { wrapHost: (host) => addLogListener(host, recordEvent) },
  );
  for (const [id, [start, lengthMin]] of Object.entries(schedule)) {
    const end = new Date(Date.parse(`2000-01-01T${start}Z`) + lengthMin * 60_000);
    await runScript(phone, `set ${id} ${start}-${end.toISOString().slice(11, 16)}`);
  }
  phone.advanceTo(YEAR_END);
  return events;
}

const isInRange = ([instant]) => instant > COMPARISON_START && instant <= YEAR_END;

describe.each(ZONES)('%s (%s)', (zone) => {
  const samples = sampleWallTimes(zone);

  test('has two UTC offsets in 2027', () => {
    expect(new Set(samples.map(({ instant, wallTime }) => wallTime - instant)).size).toBe(2);
  });

  test.each(SCHEDULES)('starts and ends %j on time all year', async (schedule) => {
    const expectedEvents = getExpectedEvents(samples, schedule).filter(isInRange);
    expect(expectedEvents.length).toBeGreaterThan(4 * 364);
    expect((await simulateYear(zone, schedule)).filter(isInRange)).toEqual(expectedEvents);
  });
});
