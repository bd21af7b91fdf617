import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { AppIcon } from '../display/AppIcon';
import { AppText } from '../display/AppText';

/** The build's notice and the offline banner, above every screen's header. */
export function StatusStrips(): ReactNode {
  const { t } = useTranslation();
  const { buildNotice } = useServices();
  const isOnline = useIsOnline();
  return (
    <>
      {buildNotice ? (
        <AppText
          variant="label"
          tone="note"
          className="bg-note-tint px-4 py-0.5 text-center text-[11px] leading-[16px]"
        >
          {buildNotice}
        </AppText>
      ) : null}
      {!isOnline && (
        <View
          role="alert"
          aria-live="polite"
          className="flex-row items-center justify-center gap-2 bg-brand-tint px-4 py-2"
        >
          <AppIcon name="cloud-off-outline" tone="brand" size={16} />
          <AppText variant="label" className="shrink">
            {t('offline.banner')}
          </AppText>
        </View>
      )}
    </>
  );
}
