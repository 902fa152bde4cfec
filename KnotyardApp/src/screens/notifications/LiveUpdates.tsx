import type React from 'react';

export const LiveUpdates: React.FC = () => null;
