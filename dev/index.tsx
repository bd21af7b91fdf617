import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { type ReactNode, Suspense, use } from 'react';

import { AppRoot } from '@/shared/providers/AppRoot';

import { createDevServices } from './stand-ins/dev-services';

const servicesPromise = createDevServices();

function DevAppRoot(): ReactNode {
  return <AppRoot services={use(servicesPromise)} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevAppRoot />
  </Suspense>
));
