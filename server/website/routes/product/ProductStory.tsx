import { faSailboat } from '@fortawesome/free-solid-svg-icons';
import type { Product } from '@knotyard/contract/api/products';
import type React from 'react';
import { price } from '../../../services/stacks/reportWords';
import { Empty } from '../../components/Empty';
import { Section } from '../../components/Section';
import { writeDay } from '../../format';

const INTERVALS = { month: 'a month', year: 'a year', once: 'once' };
const LATEST_EVENTS = 6;

interface ProductStoryProps {
  product: Product;
}

export const ProductStory: React.FC<ProductStoryProps> = ({
  product: { stack, pricing, timeline },
}) => (
  <>
    {[stack, pricing, timeline].every(items => items.length === 0) && (
      <Empty
        icon={faSailboat}
        title="No details yet"
        detail="Its stack, pricing and timeline will show here once they’re added."
      />
    )}
    {stack.length > 0 && (
      <Section title="Built with">
        <p className="cluster">
          {stack.map(({ toolId, name }) => (
            <span key={toolId} className="chip" dir="auto">
              {name}
            </span>
          ))}
        </p>
      </Section>
    )}
    {pricing.length > 0 && (
      <Section title="Pricing">
        <dl className="tiles">
          {pricing.map(({ name, priceCents, interval }, index) => (
            <div key={index} className="card">
              <dt className="muted">
                <bdi>{name}</bdi>
              </dt>
              <dd>
                <span className="price">{price(priceCents)}</span>{' '}
                {priceCents > 0 && (
                  <span className="caption">{INTERVALS[interval]}</span>
                )}
              </dd>
            </div>
          ))}
        </dl>
      </Section>
    )}
    {timeline.length > 0 && (
      <Section
        title="Timeline"
        hint={
          timeline.length > LATEST_EVENTS &&
          'The latest. The whole story is in the app.'
        }>
        <ol className="card timeline">
          {timeline.slice(0, LATEST_EVENTS).map(({ date, text }, index) => (
            <li key={index}>
              <p className="caption">{writeDay(date)}</p>
              <p dir="auto">{text}</p>
            </li>
          ))}
        </ol>
      </Section>
    )}
  </>
);
