import type { Problem, ScheduledAlarm } from '@/features/state/engine-records';
import type { Records } from '@/features/state/read-records';

export type SoundStatus =
  | { kind: 'normal' }
  | { kind: 'silenced'; windowId: string; until: number }
  | { kind: 'changedByUser'; windowId: string }
  | { kind: 'silenceFailed' | 'restoreFailed'; windowId: string; problem: Problem };

/** Only a silence that the engine has read back counts as one. The schedule alone proves nothing. */
export function soundStatus({
  silence,
  failure,
}: Pick<Records, 'silence' | 'failure'>): SoundStatus {
  if (!silence) {
    if (!failure?.ongoing) return { kind: 'normal' };
    return { kind: 'silenceFailed', windowId: failure.windowId, problem: failure.problem };
  }
  const { windowId, phase, state } = silence;
  if (phase === 'pending') return { kind: 'silenceFailed', windowId, problem: 'MISSED' };
  if (phase === 'restoring') return { kind: 'restoreFailed', windowId, problem: 'RESTORE_FAILED' };
  if (state === 'userOverridden') return { kind: 'changedByUser', windowId };
  return { kind: 'silenced', windowId, until: silence.occurrenceEnd };
}

/** The earliest armed alarm that will change something. Where two windows touch, that is the start. */
export function nextEvent(
  alarms: ScheduledAlarm[],
  status: SoundStatus,
): ScheduledAlarm | undefined {
  const starts = alarms.filter(({ kind }) => kind === 'start');
  const ends = alarms.filter(({ kind }) => kind === 'end' && status.kind === 'silenced');
  const events = [...starts, ...ends];
  const earliest = Math.min(...events.map(({ fireAt }) => fireAt));
  return events.find(({ fireAt }) => fireAt === earliest);
}
