import React, { useState } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout';

interface HeldUnderFingerProps<Value> {
  value: Value;
  children: (value: Value) => React.ReactNode;
}

/** Passes on a changed `value` only once no finger is on what shows it. */
export const HeldUnderFinger = <Value,>({
  value,
  children,
}: HeldUnderFingerProps<Value>): React.ReactElement => {
  const [held, setHeld] = useState<Value>();
  const handleLift = (): void => setHeld(undefined);
  return (
    <View
      style={layout.fill}
      onTouchStart={() => setHeld(held ?? value)}
      onTouchEnd={handleLift}
      onTouchCancel={handleLift}>
      {children(held ?? value)}
    </View>
  );
};
