import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGoBack } from '../../hooks/useGoBack';
import { mergeClasses } from '../../utils/merge-classes';
import { IconAction } from '../controls/IconAction';
import { AppText } from '../display/AppText';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** `stack` has Back, `tab` has a large title and Profile, and `plain` has neither button. */
  headerKind?: 'stack' | 'tab' | 'plain';
  /** `IconAction`s at the right. */
  headerActions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  headerKind = 'stack',
  headerActions,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const hasBack = headerKind === 'stack';
  return (
    <View
      className={mergeClasses(
        'min-h-14 flex-row items-center gap-1 py-1 pr-2',
        hasBack ? 'pl-1' : 'pl-4',
      )}
    >
      {hasBack && <IconAction icon="arrow-left" label={t('actions.back')} onPress={goBack} />}
      <View className="flex-1">
        <AppText role="heading" variant={hasBack ? 'heading' : 'title'} numberOfLines={1}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" tone="muted" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {headerActions}
      {headerKind === 'tab' && (
        <IconAction
          icon="account-circle-outline"
          label={t('actions.profile')}
          onPress={() => router.push('/profile')}
        />
      )}
    </View>
  );
}
