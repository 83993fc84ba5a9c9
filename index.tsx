// Gives uuid its random numbers, so it must load first.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { SamtRoot } from '@/features/shell/samt-root';
import { phoneServices } from '@/phone/phone-services';
import { WheelTimePicker } from '@/phone/wheel-time-picker';

void preventAutoHideAsync();

function SamtOnPhone(): ReactElement {
  return <SamtRoot services={phoneServices} TimePicker={WheelTimePicker} />;
}

registerRootComponent(SamtOnPhone);
