import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '../../theme/usePalette';

export function Spinner({ size = 'large' }: { size?: 'small' | 'large' }): ReactNode {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('loading')} size={size} color={usePalette().brand} />;
}
