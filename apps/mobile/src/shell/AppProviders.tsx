import type { ReactElement, ReactNode } from 'react';
import { ServicesContext } from '../services/context';
import type { Services } from '../services/services';
import { StoreProvider } from '../store';
import { AppearanceProvider } from './AppearanceProvider';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <StoreProvider>
        <AppearanceProvider>{children}</AppearanceProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
