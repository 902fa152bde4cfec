import { faSailboat } from '@fortawesome/free-solid-svg-icons';
import type React from 'react';
import { Empty } from '../../components/Empty';
import { paths } from '../../paths';

export const NoListings: React.FC = () => (
  <Empty
    icon={faSailboat}
    title="No products yet"
    detail="List one to launch it, verify its revenue and meet investors.">
    <a className="button" href={paths.newProduct}>
      List a product
    </a>
  </Empty>
);
