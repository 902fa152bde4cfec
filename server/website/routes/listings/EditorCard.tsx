import type React from 'react';
import { Card } from '../../components/Card';

/** One section of the listing editor. Its button submits every section. */
export const EditorCard: React.FC<React.PropsWithChildren> = ({ children }) => (
  <Card>
    {children}
    <button className="button">Save listing</button>
  </Card>
);
