import type { Host } from '../engine-bridge/engine';
import type { PhoneState } from '../phone/phone-state';

/**
 * Injects one fault at the port call with index `targetCallIndex`. Mode `kill` ends the process
 * just before the call. Mode `fail` makes the call throw, or refuses it if it is a commit.
 */
export class FaultInjector {
  /** The name of the targeted port call, or null until the fault is injected. */
  faultedCallName: string | null = null;
  enabled = true;
  private callCount = 0;

  constructor(
    private readonly mode: 'kill' | 'fail',
    private readonly targetCallIndex: number,
  ) {}

  /** Wraps the host of one process. After a kill, every later call of that process throws. */
  wrapHost(host: Host, { faults }: PhoneState): Host {
    let isKilled = false;
    const wrappedCalls = Object.entries(host).map(([name, call]) => [
      name,
      (...args: unknown[]): unknown => {
        const isTarget = this.enabled && this.callCount++ === this.targetCallIndex;
        if (isTarget) this.faultedCallName = name;
        if (isTarget && this.mode === 'kill') isKilled = true;
        if (isKilled) throw Object.assign(new Error('Process killed'), { name: 'ProcessKilled' });
        if (!isTarget) return call(...args);
        if (name !== 'commit') throw new Error(`Injected failure in ${name}`);
        faults['refuses-commits'] = true;
        const isStored = call(...args);
        faults['refuses-commits'] = false;
        return isStored;
      },
    ]);
    return Object.fromEntries(wrappedCalls);
  }
}
