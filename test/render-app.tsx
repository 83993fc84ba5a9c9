import { renderRouter, screen } from 'expo-router/testing-library';
import type { ReactElement, ReactNode } from 'react';

import { SamtProvider } from '@/features/shell/samt-provider';

import type { SimulatedPhone } from './phone/simulated-phone';
import { standInServices } from './phone/stand-in-services';

/** Renders the app's routes with React Native's Android components and waits for the first screen. */
export async function renderApp(phone: SimulatedPhone, initialUrl = '/'): Promise<void> {
  const services = standInServices(phone);
  const wrapper = ({ children }: { children: ReactNode }): ReactElement => (
    <SamtProvider services={services} TimePicker={() => null}>
      {children}
    </SamtProvider>
  );
  renderRouter('./src/app', { wrapper, initialUrl });
  await screen.findAllByRole('heading');
}
