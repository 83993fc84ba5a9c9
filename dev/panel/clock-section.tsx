import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { MINUTE_MS, wallClock } from '@/lib/wall-clock';

import { parseMoment } from '../../test/runner/moments';
import { outsideTheApp, phone, preview, services, setClockRunning } from '../preview-phone';
import { Checkbox, Section } from './controls';

const FRIDAY = 5;

function jumpTo(instant: number): void {
  outsideTheApp(() => phone.advanceTo(instant));
}

function nextFridayMorning(): number {
  const now = wallClock(services.silencer, phone.state.now);
  const thisWeek = now.day(FRIDAY).startOf('day').hour(11);
  const next = thisWeek.isAfter(now) ? thisWeek : thisWeek.add(1, 'week');
  return parseMoment(next.format('YYYY-MM-DD HH:mm'), phone.state);
}

export function ClockSection(): ReactElement {
  const { phone: shown, clockRunning } = useStore(preview);
  const now = wallClock(services.silencer, shown.now);
  return (
    <Section title="Clock">
      <div className="spread">
        <p>
          <strong className="clock">{now.format('HH:mm:ss')}</strong> {now.format('ddd D MMM YYYY')}
        </p>
        <Checkbox label="Running" value={clockRunning} onChange={setClockRunning} />
      </div>
      <div className="buttons">
        <button onClick={() => jumpTo(shown.now + MINUTE_MS)}>+1 minute</button>
        <button
          disabled={shown.alarms.length === 0}
          onClick={() => jumpTo(phone.alarms.next()?.at ?? shown.now)}
        >
          Next alarm
        </button>
        <button onClick={() => jumpTo(nextFridayMorning())}>Jump to Friday</button>
      </div>
    </Section>
  );
}
