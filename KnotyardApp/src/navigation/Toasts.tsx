import React, { useEffect } from 'react';
import { ToastHost } from '../components/Toast/ToastHost';
import { ToastOutlet } from '../components/Toast/ToastOutlet';
import { useStoreDispatch, useStoreSelector } from '../hooks/useStore';
import { toastHidden } from '../store/slices/toastSlice';

const SHOWN_FOR_MS = 5000;

export const Toasts: React.FC<React.PropsWithChildren> = ({ children }) => {
  const dispatch = useStoreDispatch();
  const toast = useStoreSelector(state => state.toast);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(() => dispatch(toastHidden()), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  return (
    <ToastHost message={toast?.message}>
      {children}
      <ToastOutlet edge="bottom" />
    </ToastHost>
  );
};
