import type { ReactNode } from 'react';

import { AccountListeners } from '@/features/account';
import { SignedInNavigator } from '@/features/auth';
import { SignalListener } from '@/features/deployments';
import { LiveScanListener } from '@/features/scanners';

export { CrashScreen as ErrorBoundary } from '@/shared/components/layout/CrashScreen';

export default function SignedInLayout(): ReactNode {
  return (
    <SignedInNavigator>
      <AccountListeners />
      <SignalListener />
      <LiveScanListener />
    </SignedInNavigator>
  );
}
