import { faPlus } from '@fortawesome/free-solid-svg-icons';
import type { ChecklistItem } from '@knotyard/contract/api/products';
import type React from 'react';
import type { EditableListing } from '../../../services/dashboard/dashboard';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { Tag } from '../../components/Tag';

const ITEMS: Record<ChecklistItem, string> = {
  logo: 'Logo',
  tagline: 'Tagline',
  pricing: 'Pricing',
  stack: 'Stack',
  revenue: 'Revenue',
  timeline: 'Timeline',
};

interface CompletenessProps {
  listing: EditableListing;
}

export const Completeness: React.FC<CompletenessProps> = ({
  listing: { completeness, missingItems },
}) =>
  missingItems.length > 0 && (
    <Section
      title="Fill in next"
      hint="Complete listings rank higher in search."
      aside={<Tag tone="good">{completeness}%</Tag>}>
      <Card>
        <progress value={completeness} max={100} aria-label="Completeness" />
        <div className="cluster">
          {missingItems.map(item => (
            <a key={item} className="chip" href={`#${item}`}>
              <Icon of={faPlus} />
              {ITEMS[item]}
            </a>
          ))}
        </div>
      </Card>
    </Section>
  );
