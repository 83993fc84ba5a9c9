import * as z from 'zod/mini';

import {
  hasTimes,
  unsetWindow,
  WINDOW_IDS,
  windowsFrom,
  type Windows,
} from '@/features/windows/prayer-window';
import { refusalOfTimes } from '@/features/windows/window-rules';
import { MINUTES_PER_DAY } from '@/lib/wall-clock';

import {
  alarmsSchema,
  checkSchema,
  failureSchema,
  logRowSchema,
  silenceSchema,
  type ActiveSilence,
  type FailedOccurrence,
  type LogRow,
  type PendingCheck,
  type ScheduledAlarm,
} from './engine-records';
import { FIRST_RUN_SETTINGS, isReminderLead, type Settings } from './settings';

export type StoredTexts = Partial<Record<string, string | null>>;
type StoredText = StoredTexts[string];

export interface Records {
  windows: Windows;
  settings: Settings;
  silence: ActiveSilence | null;
  failure: FailedOccurrence | null;
  check: PendingCheck | null;
  alarms: ScheduledAlarm[];
  /** Newest first. */
  log: LogRow[];
  windowsDamaged: boolean;
  settingsDamaged: boolean;
  unreadableLogLines: string[];
}

const minute = z.nullable(z.int().check(z.gte(0), z.lt(MINUTES_PER_DAY)));

const windowSchema = z
  .object({
    id: z.enum(WINDOW_IDS),
    startMin: minute,
    endMin: minute,
    enabled: z.boolean(),
    reminderEnabled: z.boolean(),
    updatedAt: z.string(),
  })
  .check(z.refine((window) => (hasTimes(window) ? !refusalOfTimes(window) : !window.enabled)));

const reminderLead = z.int().check(z.refine((minutes) => isReminderLead(minutes)));

const READERS: Record<string, (text: StoredText) => Partial<Records>> = {
  windows: readWindows,
  settings: readSettings,
  log: readLog,
  silence: (text) => ({ silence: silenceSchema.safeParse(parseJson(text)).data ?? null }),
  failure: (text) => ({ failure: failureSchema.safeParse(parseJson(text)).data ?? null }),
  check: (text) => ({ check: checkSchema.safeParse(parseJson(text)).data ?? null }),
  alarms: (text) => ({ alarms: alarmsSchema.safeParse(parseJson(text)).data ?? [] }),
};

export function emptyRecords(): Records {
  return Object.assign({}, ...Object.values(READERS).map((read) => read(null)));
}

/** Reads only the records whose text changed, so that screens showing the others do not redraw. */
export function readChangedRecords(texts: StoredTexts, before: StoredTexts): Partial<Records> {
  const changed = Object.entries(READERS).filter(([key]) => texts[key] !== before[key]);
  return Object.assign({}, ...changed.map(([key, read]) => read(texts[key])));
}

function readWindows(text: StoredText): Partial<Records> {
  const stored = z.array(z.unknown()).safeParse(parseJson(text)).data ?? [];
  const readable = stored.flatMap((item) => windowSchema.safeParse(item).data ?? []);
  return {
    windows: windowsFrom((id) => readable.find((window) => window.id === id) ?? unsetWindow(id)),
    windowsDamaged:
      typeof text === 'string' && new Set(readable.map(({ id }) => id)).size < WINDOW_IDS.length,
  };
}

function readSettings(text: StoredText): Partial<Records> {
  const stored = z.record(z.string(), z.unknown()).safeParse(parseJson(text)).data ?? {};
  const fields = Object.entries({
    masterEnabled: z.boolean().safeParse(stored.masterEnabled).data,
    remindersEnabled: z.boolean().safeParse(stored.remindersEnabled).data,
    reminderMinutes: reminderLead.safeParse(stored.reminderMinutes).data,
  } satisfies Record<keyof Settings, unknown>);
  const readable = fields.filter(([, value]) => value !== undefined);
  return {
    settings: { ...FIRST_RUN_SETTINGS, ...Object.fromEntries(readable) },
    settingsDamaged: typeof text === 'string' && readable.length < fields.length,
  };
}

function readLog(text: StoredText): Partial<Records> {
  const log: LogRow[] = [];
  const unreadableLogLines: string[] = [];
  for (const line of text?.split('\n') ?? []) {
    const row = logRowSchema.safeParse(parseJson(line)).data;
    if (row) log.unshift(row);
    else unreadableLogLines.push(line);
  }
  return { log, unreadableLogLines };
}

function parseJson(text: StoredText): unknown {
  try {
    return JSON.parse(text ?? 'null');
  } catch {
    return null;
  }
}
