import { arc, pointRadial } from 'd3-shape';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/shared/components';
import { usePalette } from '@/shared/theme/usePalette';
import { formatNumber } from '@candlewright/core/format';
import { NEUTRAL_SCORE, STRONG_SCORE, type Verdict } from '@candlewright/core/technicals';

import { TONE_BY_VERDICT } from './verdict-tones';

/** The dial fits a panel on a screen 320 points wide. */
const RADIUS = 128;
const DIAL_HEIGHT = RADIUS + 4;
const ZONE_RADII = { innerRadius: 121, outerRadius: 126 };
const TICK_RADII = [98, 114] as const;
const POINTER_RADII = [90, 124] as const;
const TICKS_PER_SIDE = 20;

const ZONES: readonly { verdict: Verdict; minScore: number; maxScore: number; opacity: number }[] =
  [
    { verdict: 'strongSell', minScore: -1, maxScore: -STRONG_SCORE, opacity: 1 },
    { verdict: 'sell', minScore: -STRONG_SCORE, maxScore: -NEUTRAL_SCORE, opacity: 0.5 },
    { verdict: 'neutral', minScore: -NEUTRAL_SCORE, maxScore: NEUTRAL_SCORE, opacity: 0.6 },
    { verdict: 'buy', minScore: NEUTRAL_SCORE, maxScore: STRONG_SCORE, opacity: 0.5 },
    { verdict: 'strongBuy', minScore: STRONG_SCORE, maxScore: 1, opacity: 1 },
  ];
const TICK_SCORES = range(-TICKS_PER_SIDE, TICKS_PER_SIDE + 1).map((step) => step / TICKS_PER_SIDE);

const styles = StyleSheet.create({
  dial: { width: 2 * RADIUS, height: DIAL_HEIGHT },
  // A square around the dial's centre, so that rotating it moves the pointer along the arc.
  pointerLayer: { position: 'absolute', width: 2 * RADIUS, height: 2 * RADIUS },
});

/** Returns radians clockwise from straight up. */
function getAngle(score: number): number {
  return (score * Math.PI) / 2;
}

function buildZonePath(minScore: number, maxScore: number): string {
  const angles = { startAngle: getAngle(minScore), endAngle: getAngle(maxScore), padAngle: 0.02 };
  return arc().cornerRadius(3)({ ...ZONE_RADII, ...angles }) ?? '';
}

function buildRadialLines(
  scores: readonly number[],
  [innerRadius, outerRadius]: readonly [number, number],
): string {
  return scores
    .map(getAngle)
    .map((angle) => `M${pointRadial(angle, innerRadius)}L${pointRadial(angle, outerRadius)}`)
    .join('');
}

export function VerdictGauge({ verdict, score }: { verdict: Verdict; score: number }): ReactNode {
  const { t } = useTranslation('technicals');
  const palette = usePalette();
  const tone = verdict === 'neutral' ? 'content' : TONE_BY_VERDICT[verdict];
  const scoreText = formatNumber(score, { signed: true });
  const filledScores = TICK_SCORES.filter(
    (tickScore) => tickScore >= Math.min(0, score) && tickScore <= Math.max(0, score),
  );
  const rotation = `${getAngle(score)}rad`;
  const pointerStyle = useAnimatedStyle(() => ({ transform: [{ rotate: withSpring(rotation) }] }));
  return (
    <View
      accessible
      role="img"
      aria-label={t('gauge.summary', { verdict: t(`verdicts.${verdict}`), score: scoreText })}
      className="self-center overflow-hidden"
      style={styles.dial}
    >
      <Svg
        width={2 * RADIUS}
        height={DIAL_HEIGHT}
        viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${DIAL_HEIGHT}`}
      >
        {ZONES.map((zone) => (
          <Path
            key={zone.verdict}
            d={buildZonePath(zone.minScore, zone.maxScore)}
            fill={palette[TONE_BY_VERDICT[zone.verdict]]}
            fillOpacity={zone.opacity}
          />
        ))}
        <Path
          d={buildRadialLines(TICK_SCORES, TICK_RADII)}
          stroke={palette.divider}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Path
          d={buildRadialLines(filledScores, TICK_RADII)}
          stroke={palette[tone]}
          strokeWidth={3.5}
          strokeLinecap="round"
        />
      </Svg>
      <Animated.View style={[styles.pointerLayer, pointerStyle]}>
        <Svg
          width={2 * RADIUS}
          height={2 * RADIUS}
          viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}
        >
          <Path
            d={buildRadialLines([0], POINTER_RADII)}
            stroke={palette.card}
            strokeWidth={11}
            strokeLinecap="round"
          />
          <Path
            d={buildRadialLines([0], POINTER_RADII)}
            stroke={palette.content}
            strokeWidth={5}
            strokeLinecap="round"
          />
        </Svg>
      </Animated.View>
      <View className="absolute inset-x-0 bottom-0 items-center">
        <AppText variant="label" tone="muted" isNumeric maxFontSizeMultiplier={1.3}>
          {t('gauge.score', { score: scoreText })}
        </AppText>
        <AppText
          variant="display"
          tone={tone}
          maxFontSizeMultiplier={1.1}
          className="text-[28px] leading-[36px]"
        >
          {t(`verdicts.${verdict}`)}
        </AppText>
      </View>
    </View>
  );
}
