const MINUTE = 60_000;
const DAY = 1440 * MINUTE;
const WEEK = 7 * DAY;

interface Zone {
  format: Intl.DateTimeFormat;
  offsetsByWeek: Map<number, number>;
}

const zones = new Map<string, Zone>();

/** Intl is slow, so it is asked once for each week, and for the instant only in a week with a change. */
export function offsetAt(zoneName: string, instant: number): number {
  const zone = zones.get(zoneName) ?? openZone(zoneName);
  const week = Math.floor(instant / WEEK);
  const offset = offsetAtWeek(zone, week);
  return offset === offsetAtWeek(zone, week + 1) ? offset : askIntl(zone, instant);
}

/** `YYYY-MM-DD HH:MM` on the zone's clocks. */
export function localText(zoneName: string, instant: number): string {
  return new Date(instant + offsetAt(zoneName, instant))
    .toISOString()
    .slice(0, 16)
    .replace('T', ' ');
}

/** The instants at which the zone's clocks show `YYYY-MM-DD HH:MM`: none if skipped, two if repeated. */
export function instantsOf(zoneName: string, text: string): number[] {
  const wall = Date.parse(`${text.replace(' ', 'T')}Z`);
  if (Number.isNaN(wall)) return [];
  const candidates = [wall - DAY, wall + DAY].map((near) => wall - offsetAt(zoneName, near));
  return [...new Set(candidates)].filter((instant) => localText(zoneName, instant) === text);
}

function openZone(timeZone: string): Zone {
  const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  const zone = { format, offsetsByWeek: new Map<number, number>() };
  zones.set(timeZone, zone);
  return zone;
}

function offsetAtWeek(zone: Zone, week: number): number {
  let offset = zone.offsetsByWeek.get(week);
  if (offset === undefined) zone.offsetsByWeek.set(week, (offset = askIntl(zone, week * WEEK)));
  return offset;
}

function askIntl({ format }: Zone, instant: number): number {
  const [, sign, hours = 0, minutes = 0] =
    /GMT([+-])(\d+):(\d+)/.exec(format.format(instant)) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * MINUTE;
}
