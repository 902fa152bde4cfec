import React, { useEffect } from 'react';
import { useTopOverlay } from '../components/overlayStack';
import {
  ToastMessageContext,
  ToastOutlet,
} from '../components/Toast/ToastOutlet';
import { useAnnouncement } from '../components/useAnnouncement';
import { useStoreDispatch, useStoreSelector } from '../hooks/useStore';
import { toastHidden } from '../store/slices/toastSlice';

const TOAST_DURATION_MS = 5000;

export const Toasts: React.FC<React.PropsWithChildren> = ({ children }) => {
  const dispatch = useStoreDispatch();
  const toast = useStoreSelector(state => state.toast);
  const isModalOpen = useTopOverlay()?.type === 'modal';
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(() => dispatch(toastHidden()), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  return (
    <ToastMessageContext value={toast?.message}>
      {children}
      {!isModalOpen && <ToastOutlet edge="bottom" />}
    </ToastMessageContext>
  );
};
