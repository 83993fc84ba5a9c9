import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { wallClock } from '@/lib/wall-clock';

import { preview, services } from '../preview-phone';
import { Section } from './controls';

export function NotificationsSection(): ReactElement {
  const { notifications, channelName } = useStore(preview).phone;
  return (
    <Section title="Notification shade">
      {notifications.length === 0 && <p>Empty</p>}
      {notifications.map(({ id, title, body }) => (
        <p key={id} dir="auto" className="notification">
          <small>{channelName}</small>
          <strong>{title}</strong>
          {body}
        </p>
      ))}
    </Section>
  );
}

export function AlarmsSection(): ReactElement {
  const { alarms } = useStore(preview).phone;
  return (
    <Section title="Pending alarms">
      {alarms.length === 0 && <p>None</p>}
      <ul className="two-columns">
        {alarms
          .toSorted((a, b) => a.fireAt - b.fireAt)
          .map(({ requestCode, fireAt, windowId, kind }) => (
            <li key={requestCode}>
              <strong>{wallClock(services.silencer, fireAt).format('ddd HH:mm')}</strong> {windowId}{' '}
              {kind}
            </li>
          ))}
      </ul>
    </Section>
  );
}
