import { MINUTE_MS } from '@/lib/wall-clock';

import { showingFailure } from './feedback';
import type { Samt } from './samt';
import { reconcile, refresh } from './store-sync';

/** An alarm that is this late is not waited for. */
const ALARM_PATIENCE_MS = 30_000;

/** Keeps the state true while the app is open. Returns a function that stops it. */
export function keepFresh(samt: Samt): () => void {
  const { silencer, system } = samt.services;
  let timer: ReturnType<typeof setTimeout>;

  function awaitNextMinute(): void {
    timer = setTimeout(onMinute, MINUTE_MS - (silencer.now() % MINUTE_MS));
  }

  function onMinute(): void {
    showingFailure(samt, needsPass(samt) ? reconcile(samt) : refresh(samt));
    awaitNextMinute();
  }

  awaitNextMinute();
  const changes = silencer.addListener('change', () => showingFailure(samt, refresh(samt)));
  const stopForeground = system.onForeground(() => showingFailure(samt, reconcile(samt)));
  return () => {
    clearTimeout(timer);
    changes.remove();
    stopForeground();
  };
}

/** Only a pass notices a lost alarm or a ringer change. During Run check, the alarms must do the work. */
function needsPass({ state, services }: Samt): boolean {
  const { alarms, silence, check } = state.getState();
  const lateSince = services.silencer.now() - ALARM_PATIENCE_MS;
  return alarms.some((alarm) => alarm.fireAt < lateSince) || (silence !== null && check === null);
}
