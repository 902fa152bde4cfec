import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import type { MrrPoint, TimelineEvent } from '@knotyard/contract/api/products';
import { formatMonth } from '../../utils/formatDate';
import { formatRoundMoney } from '../../utils/formatNumber';
import { useNativeViews } from '../nativeViews';
import { Text } from '../Text';
import { AxisLabels } from './AxisLabels';
import { layOutChart, nearestIndex, PLOT_HEIGHT } from './chartLayout';
import { AXIS_WIDTH, useStyles } from './styles';

const PAN_SLOP = 6;
const STEPS = [{ name: 'increment' }, { name: 'decrement' }];

interface MrrChartProps {
  history: MrrPoint[];
  timeline: TimelineEvent[];
}

/** MRR by month, marked where something happened. A touch reads a month. */
export const MrrChart: React.FC<MrrChartProps> = ({ history, timeline }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { LinePlot } = useNativeViews();
  const [width, setWidth] = useState(0);
  const [picked, setPicked] = useState(Infinity);

  const { line, ticks } = layOutChart(
    history.map(point => point.mrrCents),
    width,
  );
  const handleTouch = ({ x }: { x: number }): void =>
    setPicked(nearestIndex(line, x - AXIS_WIDTH));
  const panGesture = usePanGesture({
    runOnJS: true,
    // A vertical drag fails the gesture, and scrolls the page instead.
    activeOffsetX: [-PAN_SLOP, PAN_SLOP],
    failOffsetY: [-2 * PAN_SLOP, 2 * PAN_SLOP],
    onUpdate: handleTouch,
  });
  const tapGesture = useTapGesture({
    runOnJS: true,
    maxDistance: 2 * PAN_SLOP,
    onActivate: handleTouch,
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  const index = Math.max(0, Math.min(picked, history.length - 1));
  const point = history[index];
  if (!point) {
    return null;
  }

  const eventsOf = ({ month }: MrrPoint): string[] =>
    timeline
      .filter(({ kind, date }) => kind !== 'note' && date.startsWith(month))
      .map(event => event.text)
      .reverse();
  const isEventful = history.map(each => eventsOf(each).length > 0);

  const figure = t('product.reading', {
    month: formatMonth(point.month),
    amount: formatRoundMoney(point.mrrCents),
  });
  const events = eventsOf(point)
    .map(text => ` · ${text}`)
    .join('');

  const handleStep = ({ nativeEvent }: AccessibilityActionEvent): void =>
    setPicked(index + (nativeEvent.actionName === 'increment' ? 1 : -1));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        accessibilityRole="adjustable"
        aria-label={t('product.chart')}
        aria-valuetext={figure + events}
        aria-valuemin={0}
        aria-valuemax={history.length - 1}
        aria-valuenow={index}
        accessibilityActions={STEPS}
        onAccessibilityAction={handleStep}
        onLayout={({ nativeEvent }) =>
          setWidth(nativeEvent.layout.width - AXIS_WIDTH)
        }>
        <View style={styles.plot}>
          {width > 0 && (
            <LinePlot
              width={width}
              height={PLOT_HEIGHT}
              line={line}
              marks={line.filter((_, each) => isEventful[each])}
              grid={ticks.map(tick => tick.y)}
              cursor={line[index]}
            />
          )}
          <AxisLabels history={history} line={line} ticks={ticks} />
        </View>
        <View style={styles.reading}>
          <Text variant="caption">
            <Text variant="tag">{figure}</Text>
            {events}
          </Text>
        </View>
      </View>
    </GestureDetector>
  );
};
