import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIcon, AppText } from '@/shared/components';
import { useNow } from '@/shared/hooks/useNow';
import { formatDateTime } from '@candlewright/core/format';
import { BROKER_NAMES, MINUTE_MS } from '@candlewright/core/market';
import type { FeedSource } from '@candlewright/core/market-data';

const JUST_NOW_MS = 6000;
const STALE_AGE_MS = MINUTE_MS;

function describeAge(t: TFunction<'instruments'>, asOf: number, ageMs: number): string {
  if (ageMs < JUST_NOW_MS) return t('feed.justNow');
  if (ageMs < MINUTE_MS) return t('feed.secondsAgo', { count: Math.floor(ageMs / 1000) });
  if (ageMs < 60 * MINUTE_MS) return t('feed.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
  return formatDateTime(asOf);
}

/** Where market data came from, and how long ago it was read. */
export function FeedLabel({ source, asOf }: { source: FeedSource; asOf: number }): ReactNode {
  const { t } = useTranslation('instruments');
  const ageMs = useNow(1000) - asOf;
  const isStale = ageMs >= STALE_AGE_MS;
  const tone = isStale ? 'brand' : 'muted';
  return (
    <View className="shrink flex-row items-center gap-1">
      <AppIcon name={isStale ? 'history' : 'access-point'} tone={tone} size={14} />
      <AppText
        variant="caption"
        tone={tone}
        isNumeric
        className="shrink text-[12px] leading-[16px]"
      >
        {t(`feed.${source.owner}`, {
          broker: BROKER_NAMES[source.broker],
          age: describeAge(t, asOf, ageMs),
        })}
      </AppText>
    </View>
  );
}
