import type { ReactNode } from 'react';

import { SignedInNavigator } from '@/features/auth';

export { CrashScreen as ErrorBoundary } from '@/shared/components/layout/CrashScreen';

export default function SignedInLayout(): ReactNode {
  return <SignedInNavigator />;
}
