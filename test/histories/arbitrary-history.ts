import {
  array,
  constant,
  constantFrom,
  integer,
  oneof,
  record,
  tuple,
  type Arbitrary,
} from 'fast-check';

import { WINDOW_IDS } from '@/features/windows/prayer-window';
import { MINUTE_MS, MINUTES_PER_DAY } from '@/lib/wall-clock';

import { FAULTS, PERMISSIONS, RINGER_MODES, type PhoneState } from '../phone/phone-state';
import { PROFILE_NAMES } from '../phone/profiles';
import { localText } from '../phone/zones';

type TimedKind = 'wait' | 'waitForBoundary' | 'shiftClock' | 'powerCycle';

/** Times are relative and resolved during the run, so that most commands fall near a window. */
export type Command =
  | { kind: 'action'; action: string }
  | { kind: TimedKind; minutes: number }
  | { kind: 'setWindowNearNow'; id: string; minutes: number; lengthMin: number };

export interface History extends Pick<PhoneState, 'profile' | 'ringer' | 'zone' | 'now'> {
  commands: Command[];
}

const ZONES = [
  'Asia/Karachi',
  'Europe/London',
  'Africa/Cairo',
  'Africa/Casablanca',
  'Australia/Lord_Howe',
  'America/St_Johns',
];

// No invariant can hold while every commit is refused. The kill sweep and scenarios cover that fault.
const RANDOM_FAULTS = FAULTS.filter((fault) => fault !== 'refuses-commits');

export function formatRange(startMin: number, lengthMin: number): string {
  return [startMin, startMin + lengthMin]
    .map((minute) => localText('UTC', minute * MINUTE_MS).slice(11))
    .join('-');
}

function pickAction(...actions: string[]): Arbitrary<Command> {
  return record({ kind: constant('action'), action: constantFrom(...actions) });
}

function pickDuration(kind: TimedKind, min: number, max: number): Arbitrary<Command> {
  return record({ kind: constant(kind), minutes: integer({ min, max }) });
}

const arbitraryWindowId = constantFrom(...WINDOW_IDS);

// Multiples of 30 minutes, so that windows are often adjacent.
const arbitraryGridWindow: Arbitrary<Command> = tuple(
  arbitraryWindowId,
  integer({ min: 0, max: 47 }),
  integer({ min: 1, max: 5 }),
).map(([id, start, length]) => ({
  kind: 'action',
  action: `set ${id} ${formatRange(start * 30, length * 30)}`,
}));

const arbitraryNearbyWindow: Arbitrary<Command> = record({
  kind: constant('setWindowNearNow'),
  id: arbitraryWindowId,
  minutes: integer({ min: -30, max: 30 }),
  lengthMin: integer({ min: 5, max: 60 }),
});

const WEIGHTED_COMMANDS: [number, Arbitrary<Command>][] = [
  [16, pickDuration('waitForBoundary', -1, 4)],
  [8, pickDuration('wait', 1, 45)],
  [1, pickDuration('wait', 60, 40 * MINUTES_PER_DAY)],
  [
    10,
    pickAction(...RINGER_MODES.map((mode) => `ringer ${mode}`), 'dnd on', 'dnd off', 'dnd cancel'),
  ],
  [6, pickAction('open')],
  [4, arbitraryNearbyWindow],
  [2, arbitraryGridWindow],
  [2, pickAction(...WINDOW_IDS.flatMap((id) => [`enable ${id}`, `disable ${id}`, `clear ${id}`]))],
  [3, pickAction('master on', 'master on', 'master off')],
  [3, pickAction('remind 1', 'remind 5', 'remind 60', 'remind off', 'run-check', 'run-check')],
  [4, pickAction('reboot', 'reboot', 'unlock', 'update', 'force-stop')],
  [1, pickDuration('powerCycle', 1, 2000)],
  [1, pickDuration('shiftClock', -600, 600)],
  [1, pickAction(...ZONES.map((zone) => `zone ${zone}`))],
  [2, pickAction('hold-alarms', 'release-alarms', 'release-alarms')],
  [1, pickAction(...PERMISSIONS.map((name) => `revoke ${name}`))],
  [3, pickAction(...PERMISSIONS.map((name) => `grant ${name}`))],
  [3, pickAction(...RANDOM_FAULTS.map((name) => `fault ${name} on`))],
  [6, pickAction(...RANDOM_FAULTS.map((name) => `fault ${name} off`))],
];

const arbitraryCommand = oneof(
  ...WEIGHTED_COMMANDS.map(([weight, arbitrary]) => ({ weight, arbitrary })),
);

export const arbitraryHistory: Arbitrary<History> = record({
  profile: constantFrom(...PROFILE_NAMES),
  ringer: constantFrom(...RINGER_MODES),
  zone: constantFrom(...ZONES),
  now: integer({ min: 0, max: 365 * MINUTES_PER_DAY }).map(
    (minutes) => Date.parse('2027-01-01T00:00Z') + minutes * MINUTE_MS,
  ),
  commands: tuple(
    array(arbitraryGridWindow, { maxLength: 8 }),
    array(arbitraryCommand, { maxLength: 120, size: 'max' }),
  ).map((parts) => parts.flat()),
});
