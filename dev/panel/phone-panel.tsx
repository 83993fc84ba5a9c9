import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { preview } from '../preview-phone';
import { ClockSection } from './clock-section';
import { DeviceSection, SoundSection } from './device-sections';
import './panel.css';
import { OpenedSettingsPage, PermissionsSection } from './permission-sections';
import { AlarmsSection, NotificationsSection } from './queue-sections';

/** The simulated phone's controls. In a narrow window they fold away behind a handle. */
export function PhonePanel(): ReactElement {
  const settingsPage = useStore(preview, ({ phone }) => phone.settingsPage);
  const [isUnfolded, setUnfolded] = useState(false);
  return (
    <aside aria-label="Simulated phone" data-unfolded={isUnfolded}>
      <button
        className="handle"
        aria-expanded={isUnfolded}
        onClick={() => setUnfolded(!isUnfolded)}
      >
        {isUnfolded ? 'Close' : 'Phone'}
      </button>
      <div className="panel">
        <h2>Simulated phone</h2>
        <ClockSection />
        <SoundSection />
        <DeviceSection />
        <PermissionsSection />
        <NotificationsSection />
        <AlarmsSection />
      </div>
      {settingsPage && <OpenedSettingsPage page={settingsPage} />}
    </aside>
  );
}
