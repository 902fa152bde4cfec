import { useCallback } from 'react';
import { toastShown } from '../store/slices/toastSlice';
import { useStoreDispatch } from './useStore';

export const useToast = (): ((message: string) => void) => {
  const dispatch = useStoreDispatch();
  return useCallback(
    message => {
      dispatch(toastShown(message));
    },
    [dispatch],
  );
};
