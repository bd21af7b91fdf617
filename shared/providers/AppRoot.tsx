import '@/global.css';

import { ExpoRoot } from 'expo-router';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import type { ReactNode } from 'react';

import { ServicesContext } from '../hooks/useServices';
import type { AppServices } from '../services/app-services';

// In the web build, an OAuth redirect loads the app in a popup, which passes its URL to the opener.
// Feature modules load lazily, which is too late: this must run before the router changes the URL.
maybeCompleteAuthSession();

// expo-router's default context is relative to the project root, which is dev/ for the dev entry.
const routeContext = require.context('../../app');

export function AppRoot({ services }: { services: AppServices }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
