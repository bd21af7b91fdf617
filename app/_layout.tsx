import type { ReactNode } from 'react';

import { SessionNavigator } from '@/features/auth';
import { InterfaceProvider } from '@/shared/providers/InterfaceProvider';
import { ServerStateProvider } from '@/shared/providers/ServerStateProvider';

export default function RootLayout(): ReactNode {
  return (
    <ServerStateProvider>
      <InterfaceProvider>
        <SessionNavigator />
      </InterfaceProvider>
    </ServerStateProvider>
  );
}
