import type React from 'react';
import { Page } from '../../components/Page';
import { paths } from '../../paths';

const LEAD = 'The rules that come with using Knotyard.';

export const TermsPage: React.FC = () => (
  <Page title="Terms" lead={LEAD} preview={{ description: LEAD }}>
    <div className="prose">
      <h2>Your account</h2>
      <p>
        An account is for one person. Whoever can read your email or use a
        provider that you’ve linked can sign in as you, so keep those safe. You
        can <a href={paths.deleteAccount}>delete your account</a> at any time.
      </p>

      <h2>What you publish</h2>
      <p>
        It stays yours. You let us store it and show it to anyone, in the app,
        on the website and through our API, until you delete it, and count it in
        statistics about tools and revenue. Connecting a billing source makes
        that product’s revenue public.
      </p>

      <h2>What isn’t allowed</h2>
      <p>We don’t tolerate abuse or objectionable content. Don’t:</p>
      <ul>
        <li>
          harass, threaten or demean anyone, or publish their private details;
        </li>
        <li>post spam, scams, malware, or sexual or unlawful material;</li>
        <li>pose as another person or fund, or publish what isn’t yours;</li>
        <li>buy, trade or fake votes, views or revenue;</li>
        <li>list a job that isn’t real, or misstate its pay;</li>
        <li>work around a block, a suspension or a rate limit.</li>
      </ul>

      <h2>Reports and moderation</h2>
      <p>
        In the app you can report a product, thread, reply, article, job, person
        or conversation, and block anyone. An operator may remove content, which
        withholds the Knots it earned, or suspend an account. A suspension signs
        you out, hides what you’ve published and takes back your votes. To
        appeal either, <a href={paths.contact}>write to us</a>.
      </p>

      <h2>What the figures mean</h2>
      <p>
        Verified revenue is worked out from what a billing source reported. It
        isn’t an audit. A verified investor is one whom an operator approved.
        Neither is advice or an endorsement, so check for yourself before you
        invest, apply or buy. Knots have no cash value.
      </p>

      <h2>The service</h2>
      <p>
        Knotyard is provided as it is, and may change, pause or close. As far as
        the law allows, we aren’t liable for losses from using it or from
        dealings between its users. The terms that apply are the ones on this
        page, and the <a href={paths.privacy}>Privacy Policy</a> says what we
        store.
      </p>
    </div>
  </Page>
);
