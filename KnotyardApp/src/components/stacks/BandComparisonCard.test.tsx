import React from 'react';
import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { i18n } from '../../config/i18n';
import { BandComparisonCard } from './BandComparisonCard';

const growth = { own: null, median: null, productCount: 0 };

it.each([
  [25, 20, 38, 'Median 20× across 38 products25×Above median'],
  [15, 20, 38, 'Median 20× across 38 products15×Below median'],
  [20.01, 20, 5, 'Median 20× across 5 products20×At the median'],
  [15, null, 4, 'Not enough data yet: 4 of 5 products15×'],
  [null, 20, 38, 'Add your cloud cost to compare'],
])(
  'sets an efficiency of %p against a median of %p',
  (own, median, productCount, text) => {
    render(
      <I18nextProvider i18n={i18n}>
        <BandComparisonCard
          comparison={{
            band: 'to10k',
            growth,
            efficiency: { own, median, productCount },
          }}
        />
      </I18nextProvider>,
    );

    expect(screen.root).toHaveTextContent(text, { exact: false });
  },
);
