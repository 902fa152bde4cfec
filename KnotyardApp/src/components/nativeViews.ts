import type { ComponentType, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { requiredContext } from '../utils/requiredContext';

export interface GradientProps {
  colors: readonly string[];
  /** Degrees clockwise from upward, as in CSS. Left to right by default. */
  angle?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Open for as long as it is mounted. Days are UTC, as YYYY-MM-DD. */
export interface DayPickerProps {
  title: string;
  day: string;
  lastDay: string;
  onPick: (day: string) => void;
  onClose: () => void;
}

export interface Point {
  x: number;
  y: number;
}

/** Draws a line that is already laid out; all positions are in points. */
export interface LinePlotProps {
  width: number;
  height: number;
  line: Point[];
  marks: Point[];
  /** The height of each grid line, the baseline first. */
  grid: number[];
  cursor?: Point;
}

/** Views that need native code. An entry point hands them to `App`. */
export interface NativeViews {
  Gradient: ComponentType<GradientProps>;
  DayPicker: ComponentType<DayPickerProps>;
  LinePlot: ComponentType<LinePlotProps>;
}

export const [NativeViewsContext, useNativeViews] =
  requiredContext<NativeViews>('NativeViews');
