import '@/global.css';

import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { ServicesContext } from '../hooks/useServices';
import type { AppServices } from '../services/app-services';

// expo-router's default context is relative to the project root, which is dev/ for the dev entry.
const routeContext = require.context('../../app');

export function AppRoot({ services }: { services: AppServices }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
