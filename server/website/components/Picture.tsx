import type { Person } from '@knotyard/contract/api/people';
import type { ProductSummary } from '@knotyard/contract/api/products';
import { getInitial } from '@knotyard/contract/getInitial';
import { pastelFor } from '@knotyard/contract/pastelFor';
import type React from 'react';

interface PictureProps {
  name: string;
  url: string | null;
  className: string;
}

const Picture: React.FC<PictureProps> = ({ name, url, className }) =>
  url ? (
    <img className={className} src={url} alt="" />
  ) : (
    <span className={className} data-tint={pastelFor(name)} aria-hidden>
      {getInitial(name)}
    </span>
  );

interface LogoProps {
  of: Pick<ProductSummary, 'name' | 'logoUrl'>;
}

export const Logo: React.FC<LogoProps> = ({ of }) => (
  <Picture className="picture" name={of.name} url={of.logoUrl} />
);

interface AvatarProps {
  of: Pick<Person, 'displayName' | 'avatarUrl'>;
}

export const Avatar: React.FC<AvatarProps> = ({ of }) => (
  <Picture className="picture round" name={of.displayName} url={of.avatarUrl} />
);
