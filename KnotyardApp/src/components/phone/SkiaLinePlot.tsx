import React from 'react';
import {
  Canvas,
  Circle,
  Group,
  Line,
  LinearGradient,
  Path,
} from '@shopify/react-native-skia';
import { brand } from '@knotyard/contract/tokens';
import { usePalette } from '../../styles/theme';
import type { LinePlotProps } from '../nativeViews';

export const SkiaLinePlot: React.FC<LinePlotProps> = ({
  width,
  height,
  line,
  marks,
  grid,
  cursor,
}) => {
  const colors = usePalette();
  const [baseline = height] = grid;
  const stroke = `M${line.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  const fill = `${stroke}V${baseline}H${line[0]?.x}Z`;

  return (
    <Canvas style={{ width, height }}>
      {grid.map(y => (
        <Line
          key={y}
          p1={{ x: 0, y }}
          p2={{ x: width, y }}
          color={colors.hairline}
          strokeWidth={1}
        />
      ))}
      <Path path={fill}>
        <LinearGradient
          start={{ x: 0, y: 0 }}
          end={{ x: 0, y: baseline }}
          colors={[...brand.chartFill]}
        />
      </Path>
      <Path
        path={stroke}
        style="stroke"
        color={brand.chartLine}
        strokeWidth={3}
        strokeJoin="round"
        strokeCap="round"
      />
      {cursor && (
        <Line
          p1={cursor}
          p2={{ x: cursor.x, y: baseline }}
          color={brand.chartLine}
          strokeWidth={1}
        />
      )}
      {marks.map(mark => (
        <Group key={mark.x}>
          <Circle c={mark} r={6} color={colors.ink} />
          <Circle c={mark} r={4} color={colors.card} />
        </Group>
      ))}
      {cursor && <Circle c={cursor} r={4.5} color={brand.chartLine} />}
    </Canvas>
  );
};
