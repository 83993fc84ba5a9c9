import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { reboot } from '../../test/phone/phone-events';
import { RINGER_MODES, type PhoneState } from '../../test/phone/phone-state';
import { PROFILE_NAMES } from '../../test/phone/profiles';
import { SoundSystem } from '../../test/phone/sound-system';
import { outsideTheApp, phone, preview, resetPreview } from '../preview-phone';
import { loadSampleDay } from '../sample-day';
import { Checkbox, Section, Select } from './controls';

const MAKERS = ['Xiaomi', 'HUAWEI', 'OPPO', 'vivo', 'samsung', 'TECNO', 'Google'];
const A_CALL_WOULD = { normal: 'ring', vibrate: 'vibrate', silent: 'be silent' };

function setDnd(on: boolean): void {
  outsideTheApp(() => (on ? phone.sound.userSetsDnd(true) : phone.sound.userCancelsDnd()));
}

function changeDevice(change: Partial<PhoneState>): void {
  outsideTheApp(() => Object.assign(phone.state, change));
}

export function SoundSection(): ReactElement {
  const shown = useStore(preview).phone;
  const sound = new SoundSystem(shown, () => {});
  return (
    <Section title="Sound">
      <p>
        <strong>A call would {A_CALL_WOULD[sound.heard]}</strong>
      </p>
      <div className="buttons" role="group" aria-label="Ringer">
        {RINGER_MODES.map((mode) => (
          <button
            key={mode}
            aria-pressed={mode === sound.readRinger()}
            onClick={() => outsideTheApp(() => phone.sound.userSetsRinger(mode))}
          >
            {mode}
          </button>
        ))}
      </div>
      <Checkbox label="Do Not Disturb" value={sound.isDndOn} onChange={setDnd} />
    </Section>
  );
}

export function DeviceSection(): ReactElement {
  const shown = useStore(preview).phone;
  return (
    <Section title="Device">
      <div className="two-columns">
        <Select
          label="System"
          value={shown.profile}
          options={PROFILE_NAMES}
          onChange={(profile) => changeDevice({ profile })}
        />
        <Select
          label="Maker"
          value={shown.manufacturer}
          options={MAKERS}
          onChange={(manufacturer) => changeDevice({ manufacturer })}
        />
        <Checkbox
          label="24-hour clock"
          value={shown.uses24HourClock}
          onChange={(uses24HourClock) => changeDevice({ uses24HourClock })}
        />
      </div>
      <div className="buttons">
        <button onClick={() => outsideTheApp(() => reboot(phone))}>Restart</button>
        <button onClick={loadSampleDay}>Sample day</button>
        <button onClick={resetPreview}>Reset</button>
      </div>
    </Section>
  );
}
