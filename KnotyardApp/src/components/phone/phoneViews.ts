import type { NativeViews } from '../nativeViews';
import { PhoneDayPicker } from './PhoneDayPicker';
import { PhoneGradient } from './PhoneGradient';
import { SkiaLinePlot } from './SkiaLinePlot';

export const phoneViews: NativeViews = {
  Gradient: PhoneGradient,
  DayPicker: PhoneDayPicker,
  LinePlot: SkiaLinePlot,
};
