import React from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useTopOverlay } from '../components/overlayStack';
import { layout } from '../styles/layout';

/** Renders popovers above `children`, and hides those from screen readers. */
export const PopoverHost: React.FC<React.PropsWithChildren> = ({
  children,
}) => {
  const isCovered = useTopOverlay()?.type === 'popover';
  return (
    <Portal.Host>
      {/* `aria-modal` hides only siblings on iOS, and nothing on Android. */}
      <View
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={layout.fill}>
        {children}
      </View>
    </Portal.Host>
  );
};
