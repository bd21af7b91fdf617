import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { AppText } from '../components/display/AppText';

const SCRUB_START_DISTANCE = 6;
const SCROLL_START_DISTANCE = 10;
const LONG_PRESS_MS = 200;

interface ChartSurfaceProps extends PropsWithChildren {
  /** Spoken by screen readers in place of the drawing. */
  summary: string;
  width: number;
  height: number;
  onWidthChange: (width: number) => void;
  /** Receives the finger's distance from the left edge, and null when it lifts. */
  onScrub: (x: number | null) => void;
}

function createScrubGesture(onScrub: ChartSurfaceProps['onScrub']): PanGesture {
  return Gesture.Pan()
    .runOnJS(true)
    .onStart(({ x }) => onScrub(x))
    .onUpdate(({ x }) => onScrub(x))
    .onEnd(() => onScrub(null));
}

/** A sideways drag or a long press scrubs. A vertical drag is left to the enclosing scroll view. */
export function ChartSurface({
  summary,
  width,
  height,
  onWidthChange,
  onScrub,
  children,
}: ChartSurfaceProps): ReactNode {
  const gesture = useMemo(
    () =>
      Gesture.Race(
        createScrubGesture(onScrub)
          .activeOffsetX([-SCRUB_START_DISTANCE, SCRUB_START_DISTANCE])
          .failOffsetY([-SCROLL_START_DISTANCE, SCROLL_START_DISTANCE]),
        createScrubGesture(onScrub).activateAfterLongPress(LONG_PRESS_MS),
      ),
    [onScrub],
  );
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={summary}
        collapsable={false}
        style={{ height }}
        onLayout={({ nativeEvent }) => onWidthChange(nativeEvent.layout.width)}
      >
        <Svg width={width} height={height}>
          {children}
        </Svg>
      </View>
    </GestureDetector>
  );
}

export function EmptyChart({ height }: { height: number }): ReactNode {
  const { t } = useTranslation('charts');
  return (
    <View className="items-center justify-center" style={{ height }}>
      <AppText tone="muted">{t('empty')}</AppText>
    </View>
  );
}
