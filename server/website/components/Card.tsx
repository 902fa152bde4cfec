import type React from 'react';

export const Card: React.FC<React.PropsWithChildren> = ({ children }) => (
  <div className="card stack">{children}</div>
);
