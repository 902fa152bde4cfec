import React, { Children, Fragment, isValidElement } from 'react';
import { Card } from './Card';
import { RowDivider } from './RowDivider';

/** A few rows that share a card. `ItemList` does the same for many. */
export const RowGroup: React.FC<React.PropsWithChildren> = ({ children }) => (
  <Card flush>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <RowDivider />}
          {row}
        </Fragment>
      ))}
  </Card>
);
