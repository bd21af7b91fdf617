import type { AxisTick } from './value-axis';

export const TAG_HEIGHT = 18;
export const TIME_AXIS_HEIGHT = 22;

export interface AxesGeometry {
  /** The value axis lies to the right of this. */
  plotWidth: number;
  /** The time axis lies below this. */
  plotHeight: number;
  valueTicks: readonly AxisTick[];
  timeTicks: readonly AxisTick[];
}
