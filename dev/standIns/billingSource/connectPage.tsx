import { renderPage } from '../renderPage';
import type { Business } from './history';
import { SOURCE_NAME } from './sender';

/** The made-up businesses that a founder can say are theirs. */
export const CHOICES: (Omit<Business, 'account'> & { label: string })[] = [
  {
    label: 'Steady growth to about $12,400 a month',
    shape: 'steady',
    mrrCents: 1_240_000,
    cloudCostCents: 31_000,
  },
  {
    label: 'A late surge to about $112,000, billed in euros',
    shape: 'hockeyStick',
    mrrCents: 11_200_000,
    currency: 'EUR',
    cloudCostCents: 740_000,
  },
  {
    label: 'Level at about $5,000, billed in pounds',
    shape: 'plateau',
    mrrCents: 500_000,
    currency: 'GBP',
  },
  {
    label: 'Past its peak at about $2,100, billed in yen',
    shape: 'declining',
    mrrCents: 210_000,
    currency: 'JPY',
  },
  { label: 'Five months old, at about $640', shape: 'young', mrrCents: 64_000 },
];

export const renderConnectPage = (problem?: string): string =>
  renderPage(
    SOURCE_NAME,
    <>
      <p>
        This is the local billing source. It makes up a subscription history and
        sends it to Knotyard as signed events.
      </p>
      {problem ? (
        <p role="alert">Knotyard refused the link: {problem}</p>
      ) : (
        <form method="post">
          <fieldset>
            <legend>Which business is yours?</legend>
            {CHOICES.map(({ shape, label }, index) => (
              <label key={shape}>
                <input
                  type="radio"
                  name="shape"
                  value={shape}
                  defaultChecked={index === 0}
                />
                {label}
              </label>
            ))}
          </fieldset>
          <button>Share with Knotyard</button>
        </form>
      )}
    </>,
  );
