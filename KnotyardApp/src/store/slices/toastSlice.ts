import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

// An object, so that the same words shown twice are two toasts.
type ToastState = { message: string } | null;

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as ToastState,
  reducers: {
    toastShown: (_, { payload }: PayloadAction<string>) => ({
      message: payload,
    }),
    toastHidden: () => null,
  },
});

export const { toastShown, toastHidden } = toastSlice.actions;
