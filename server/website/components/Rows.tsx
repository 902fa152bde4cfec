import {
  faChevronRight,
  type IconDefinition,
} from '@fortawesome/free-solid-svg-icons';
import React from 'react';
import { Icon, IconDisc } from './Icon';

interface RowsProps {
  /** Shown instead when there is no row. */
  empty?: React.ReactNode;
  children: React.ReactNode;
}

export const Rows: React.FC<RowsProps> = ({ empty, children }) =>
  React.Children.toArray(children).length > 0 ? (
    <ul className="card rows">{children}</ul>
  ) : (
    empty
  );

interface RowProps {
  picture?: React.ReactNode;
  title: string;
  /** Makes the whole row a link. */
  href?: string;
  tag?: React.ReactNode;
  detail?: React.ReactNode;
  /** What stands at its end: chips, or forms that look like them. */
  children?: React.ReactNode;
}

export const Row: React.FC<RowProps> = ({
  picture,
  title,
  href,
  tag,
  detail,
  children,
}) => (
  <li className="row">
    {picture}
    <div className="row-text">
      <div className="row-title">
        {href ? (
          <a href={href} dir="auto">
            {title}
          </a>
        ) : (
          <bdi>{title}</bdi>
        )}
        {tag}
      </div>
      {detail && <div className="muted">{detail}</div>}
    </div>
    {children ?? (href && <Icon of={faChevronRight} />)}
  </li>
);

interface IconRowsProps {
  items: { icon: IconDefinition; title: string; detail: string }[];
}

export const IconRows: React.FC<IconRowsProps> = ({ items }) => (
  <Rows>
    {items.map(({ icon, ...text }) => (
      <Row key={text.title} picture={<IconDisc of={icon} />} {...text} />
    ))}
  </Rows>
);
