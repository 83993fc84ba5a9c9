// Gives uuid its random numbers, so it must load first.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { I18nManager } from 'react-native';

import { SamtRoot } from '@/features/shell/samt-root';
import { phoneServices } from '@/phone/phone-services';
import { WheelTimePicker } from '@/phone/wheel-time-picker';

void preventAutoHideAsync();

// Safe-area insets are physical. Swapped, they would pad the wrong side of a phone held sideways.
I18nManager.swapLeftAndRightInRTL(false);

function SamtOnPhone(): ReactElement {
  return <SamtRoot services={phoneServices} TimePicker={WheelTimePicker} />;
}

registerRootComponent(SamtOnPhone);
