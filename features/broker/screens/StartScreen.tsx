import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenFrame, Spinner } from '@/shared/components';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { useUserId } from '@/shared/hooks/useUserId';

import { useBrokerLink } from '../hooks/useBrokerLink';
import { hasSkippedLinking } from '../services/skip-flag';

/** Leads to Broker Link until the user has linked or skipped, and to Technicals after that. */
export function StartScreen(): ReactNode {
  const userId = useUserId();
  const isOnline = useIsOnline();
  const { state, isLoading } = useBrokerLink();
  if (state !== 'none' || !isOnline || hasSkippedLinking(userId))
    return <Redirect href="/technicals" />;
  if (!isLoading) return <Redirect href="/link-broker" />;
  return (
    <ScreenFrame>
      <View className="grow justify-center">
        <Spinner />
      </View>
    </ScreenFrame>
  );
}
