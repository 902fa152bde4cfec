import type { IconName } from '@fortawesome/free-solid-svg-icons';
import type { PricingTier } from '@knotyard/contract/api/products';
import type { Duration } from 'date-fns';
import type { Business } from '../../standIns/billingSource/history';
import type { LogoStyle } from '../drawLogo';
import type { ToolName } from './tools';

/**
 * How long ago something happened. What must follow today's launches is placed
 * by `throughToday` instead: from 0, at midnight UTC, to 1, which is now.
 */
export type RelativeTime = Duration | { throughToday: number };

/** Money is in whole US dollars. */
export interface SampleProduct {
  name: string;
  tagline: string;
  founder: string;
  /** How many months ago it was listed. Revenue starts the month after. */
  age: number;
  logo?: [glyph: IconName, style: LogoStyle, hue: number];
  /** The price of each tier, by its interval and name. */
  pricing?: Partial<Record<PricingTier['interval'], Record<string, number>>>;
  /** What its billing source reports. Without it, a product is unverified. */
  billing?: Pick<Business, 'shape' | 'currency'> & {
    mrr: number;
    cost?: number;
  };
  selfReportedCost?: number;
  /** As it is today. `switches.ts` has what came before. */
  stack: ToolName[];
  /** By how many months ago each was written. */
  notes?: Record<number, string>;
}
