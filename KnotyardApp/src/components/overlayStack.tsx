import React, { useContext, useEffect, useId, useState } from 'react';
import { NavigationContext } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { requiredContext } from '../utils/requiredContext';

/** A `modal` is a native window. A `popover` is a view in the app's window. */
type OverlayType = 'modal' | 'popover';

interface OverlayEntry {
  id: string;
  type: OverlayType;
}

type OverlayStackState = [
  entries: OverlayEntry[],
  setEntries: React.Dispatch<React.SetStateAction<OverlayEntry[]>>,
];

const [OverlayStackContext, useOverlayStack] =
  requiredContext<OverlayStackState>('OverlayStack');

/** Tracks the mounted overlays, in the order in which they were opened. */
export const OverlayStackProvider: React.FC<React.PropsWithChildren> = ({
  children,
}) => {
  const state = useState<OverlayEntry[]>([]);
  return <OverlayStackContext value={state}>{children}</OverlayStackContext>;
};

export const useTopOverlay = (): OverlayEntry | undefined => {
  const [entries] = useOverlayStack();
  return entries.at(-1);
};

/**
 * Keeps the caller on the stack while it is mounted. Calls `onClose` if its
 * screen loses focus, as it does when a deep link or a push opens another.
 */
export const useOverlayEntry = (
  type: OverlayType,
  onClose: () => void,
): { isOnTop: boolean } => {
  const id = useId();
  const [entries, setEntries] = useOverlayStack();
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    // KeyboardAvoidingView ignores a keyboard that opened before it mounted.
    Keyboard.dismiss();
    setEntries(previous => [...previous, { id, type }]);
    return () =>
      setEntries(previous => previous.filter(entry => entry.id !== id));
  }, [id, setEntries, type]);

  useEffect(
    () => navigation?.addListener('blur', () => onClose()),
    [navigation, onClose],
  );

  return { isOnTop: entries.at(-1)?.id === id };
};
