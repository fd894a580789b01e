import { familyColors } from '@smidgen/theme';
import type { ReactElement, ReactNode } from 'react';
import { FamilyColorsContext } from '../components';
import { ServicesContext } from '../services/context';
import type { Services } from '../services/services';
import { StoreProvider, useCharts } from '../store';
import { AppearanceProvider } from './AppearanceProvider';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <StoreProvider>
        <AppearanceProvider>
          <FamilyColorsProvider>{children}</FamilyColorsProvider>
        </AppearanceProvider>
      </StoreProvider>
    </ServicesContext>
  );
}

function FamilyColorsProvider({ children }: { children: ReactNode }): ReactElement {
  const patients = useCharts().map(({ patient }) => patient);
  return <FamilyColorsContext value={familyColors(patients)}>{children}</FamilyColorsContext>;
}
