import type React from 'react';
import { dated } from '../../services/stacks/reportWords';

interface DateTileProps {
  day: string;
}

export const DateTile: React.FC<DateTileProps> = ({ day }) => (
  <time className="date-tile" dateTime={day}>
    {dated(day, 'MMM')} <b>{dated(day, 'd')}</b>
  </time>
);
