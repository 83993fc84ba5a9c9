import * as z from 'zod/mini';

/** The parts of the engine's records that screens show. The engine alone writes and repairs them. */

const instant = z.pipe(
  z.iso.datetime({ offset: true }),
  z.transform((iso) => Date.parse(iso)),
);

const problemSchema = z.enum([
  'NO_POLICY_ACCESS',
  'NO_EXACT_ALARM',
  'NO_EFFECT',
  'MISSED',
  'RULE_LOST',
  'STORE_REFUSED',
  'RESTORE_FAILED',
  'UNREADABLE_RECORD',
  'UNKNOWN_FORMAT',
]);

const verdictSchema = z.enum(['pass', 'late', 'sound', 'interrupted', 'noExactAlarm']);

const occurrence = { windowId: z.string(), occurrenceStart: instant, occurrenceEnd: instant };

export const silenceSchema = z.object({
  ...occurrence,
  state: z.enum(['active', 'userOverridden']),
  phase: z.enum(['pending', 'held', 'restoring']),
});

export const failureSchema = z.object({
  ...occurrence,
  problem: problemSchema,
  ongoing: z.boolean(),
});

export const checkSchema = z.object(occurrence);

export const alarmsSchema = z.array(
  z.object({ windowId: z.string(), kind: z.enum(['start', 'end']), fireAt: instant }),
);

const row = { id: z.string(), at: instant, windowId: z.nullable(z.string()) };

export const logRowSchema = z.discriminatedUnion('action', [
  z.object({ ...row, action: z.enum(['silenced', 'reminder']), detail: z.string() }),
  z.object({
    ...row,
    action: z.literal('restored'),
    detail: z.enum(['ended', 'masterOff', 'moved']),
  }),
  z.object({
    ...row,
    action: z.literal('skippedUserChange'),
    detail: z.enum(['changed', 'leftSilent']),
  }),
  z.object({ ...row, action: z.literal('error'), detail: problemSchema }),
  z.object({ ...row, action: z.literal('test'), detail: verdictSchema }),
]);

export type Problem = z.infer<typeof problemSchema>;
export type ActiveSilence = z.infer<typeof silenceSchema>;
export type FailedOccurrence = z.infer<typeof failureSchema>;
export type PendingCheck = z.infer<typeof checkSchema>;
export type ScheduledAlarm = z.infer<typeof alarmsSchema>[number];
export type LogRow = z.infer<typeof logRowSchema>;
