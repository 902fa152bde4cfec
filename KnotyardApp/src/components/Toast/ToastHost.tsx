import React, { createContext, useMemo, useState } from 'react';

interface ToastStage {
  message?: string;
  /** The ids of the mounted outlets. The last is in front, and shows the toast. */
  outlets: string[];
  setOutlets?: React.Dispatch<React.SetStateAction<string[]>>;
}

export const ToastContext = createContext<ToastStage>({ outlets: [] });

interface ToastHostProps {
  message: string | undefined;
  children: React.ReactNode;
}

/** A sheet is a window of its own, so each window has an outlet for the toast. */
export const ToastHost: React.FC<ToastHostProps> = ({ message, children }) => {
  const [outlets, setOutlets] = useState<string[]>([]);
  const stage = useMemo(
    () => ({ message, outlets, setOutlets }),
    [message, outlets],
  );
  return <ToastContext value={stage}>{children}</ToastContext>;
};
