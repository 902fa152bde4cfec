import React, { lazy, Suspense, useState } from 'react';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { Button } from '@knotyard/app/src/components/Button';
import type { NativeViews } from '@knotyard/app/src/components/nativeViews';
import { Sheet } from '@knotyard/app/src/components/Sheet';
import { day as dayField } from '@knotyard/contract/fields';

const Gradient: NativeViews['Gradient'] = ({
  colors,
  angle = 90,
  style,
  children,
}) => {
  const backgroundImage = `linear-gradient(${angle}deg, ${colors.join()})`;
  return (
    <View style={[style, { backgroundImage } as ViewStyle]}>{children}</View>
  );
};

const DayPicker: NativeViews['DayPicker'] = ({
  title,
  day,
  lastDay,
  onPick,
  onClose,
}) => {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(day);
  return (
    <Sheet visible title={title} onClose={onClose}>
      <input
        type="date"
        aria-label={title}
        value={typed}
        max={lastDay}
        onChange={event => setTyped(event.target.value)}
      />
      <Button
        label={t('common.done')}
        disabled={!dayField.safeParse(typed).success || typed > lastDay}
        onPress={() => onPick(typed)}
      />
    </Sheet>
  );
};

// Skia takes hold of CanvasKit as it is imported, so that has to load first.
const SkiaLinePlot = lazy(async () => {
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  const plot = await import('@knotyard/app/src/components/phone/SkiaLinePlot');
  return { default: plot.SkiaLinePlot };
});

// Offline, CanvasKit may not arrive; the figures around the plot still show.
const LinePlot: NativeViews['LinePlot'] = props => (
  <ErrorBoundary fallback={null}>
    <Suspense>
      <SkiaLinePlot {...props} />
    </Suspense>
  </ErrorBoundary>
);

export const browserViews: NativeViews = { Gradient, DayPicker, LinePlot };
