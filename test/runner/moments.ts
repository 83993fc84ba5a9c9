import { instantsOf, localText } from '../phone/zones';

/** Reads `HH:MM` on the phone's date, a local `YYYY-MM-DD HH:MM`, or a UTC instant ending in `Z`. */
export function parseMoment(text: string, { zone, now }: { zone: string; now: number }): number {
  const local = /^\d\d:\d\d$/.test(text) ? `${localText(zone, now).slice(0, 10)} ${text}` : text;
  const instants = text.endsWith('Z') ? [Date.parse(text)] : instantsOf(zone, local);
  // Of a repeated time, the one that is still to come.
  const instant = instants.find((candidate) => candidate >= now) ?? instants[0];
  if (instant === undefined || Number.isNaN(instant))
    throw new Error(`No such time in ${zone}: ${text}`);
  return instant;
}
