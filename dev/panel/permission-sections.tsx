import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { SettingsPage } from '@/lib/services';

import { setPermission } from '../../test/phone/phone-events';
import { PERMISSIONS, type Permission } from '../../test/phone/phone-state';
import { outsideTheApp, phone, preview } from '../preview-phone';
import { Checkbox, Section } from './controls';

const NAMES: Record<Permission, string> = {
  dnd: 'Do Not Disturb access',
  exact: 'Exact alarms',
  notifications: 'Notifications',
  battery: 'Battery exemption',
  unused: 'Never pause if unused',
};

const GRANTED_ON: Record<SettingsPage, Permission> = {
  policyAccess: 'dnd',
  exactAlarms: 'exact',
  notifications: 'notifications',
  battery: 'battery',
  unusedApp: 'unused',
};

export function PermissionsSection(): ReactElement {
  const { granted } = useStore(preview).phone;
  return (
    <Section title="Permissions">
      <div className="two-columns">
        {PERMISSIONS.map((permission) => (
          <Checkbox
            key={permission}
            label={NAMES[permission]}
            value={granted[permission]}
            onChange={(on) => outsideTheApp(() => setPermission(phone, permission, on))}
          />
        ))}
      </div>
    </Section>
  );
}

function leaveSettings(granting?: Permission): void {
  outsideTheApp(() => {
    phone.state.settingsPage = null;
    if (granting) setPermission(phone, granting, true);
  });
}

/** The system page that the app has opened. */
export function OpenedSettingsPage({ page }: { page: SettingsPage }): ReactElement {
  return (
    <div className="opened-page">
      <Section title="Android settings">
        <p>
          Samt asks for: <strong>{NAMES[GRANTED_ON[page]]}</strong>
        </p>
        <div className="buttons">
          <button autoFocus className="main" onClick={() => leaveSettings(GRANTED_ON[page])}>
            Allow
          </button>
          <button onClick={() => leaveSettings()}>Leave as it is</button>
        </div>
      </Section>
    </div>
  );
}
