import type { Host } from '../engine-bridge/engine';
import type { StoredRow } from '../phone/stored-log';

/** Returns a host that calls `onRow` for each appended log row, synchronously with its commit. */
export function addLogListener(host: Host, onRow: (row: StoredRow) => void): Host {
  return {
    ...host,
    commit(keys, texts) {
      const oldLog = host.read('log') ?? '';
      const newLog = texts[keys.indexOf('log')];
      const isStored = host.commit(keys, texts);
      if (isStored && newLog) {
        for (const line of getAppendedLines(oldLog, newLog)) onRow(JSON.parse(line));
      }
      return isStored;
    },
  };
}

function getAppendedLines(oldLog: string, newLog: string): string[] {
  const lastOldLine = oldLog.slice(oldLog.lastIndexOf('\n') + 1);
  const offset = lastOldLine ? newLog.lastIndexOf(lastOldLine) + lastOldLine.length : 0;
  return newLog.slice(offset).split('\n').filter(Boolean);
}
