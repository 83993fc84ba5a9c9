import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { SamtRoot } from '@/features/shell/samt-root';

import { PhonePanel } from './panel/phone-panel';
import { services, startClock } from './preview-phone';
import './preview.css';
import { TypedTimePicker } from './typed-time-picker';

function Preview(): ReactElement {
  return (
    <>
      <main className="phone">
        <SamtRoot services={services} TimePicker={TypedTimePicker} />
      </main>
      <PhonePanel />
    </>
  );
}

startClock();
registerRootComponent(Preview);
