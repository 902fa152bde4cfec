import { radius, space, typeScale } from '@knotyard/contract/tokens';
import { themedStyles } from '../../styles/theme';
import { PLOT_HEIGHT } from './chartLayout';

export const AXIS_WIDTH = 38;

const MONTH_WIDTH = 48;

export const useStyles = themedStyles(colors => ({
  plot: {
    height: PLOT_HEIGHT + typeScale.caption.line,
    marginVertical: space.xs,
    marginLeft: AXIS_WIDTH,
    pointerEvents: 'none',
  },
  amount: {
    position: 'absolute',
    left: -AXIS_WIDTH,
    marginTop: -typeScale.caption.line / 2,
    fontSize: 11,
  },
  month: {
    position: 'absolute',
    bottom: 0,
    width: MONTH_WIDTH,
    marginLeft: -MONTH_WIDTH / 2,
    fontSize: 11,
    textAlign: 'center',
  },
  reading: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.well,
  },
}));
