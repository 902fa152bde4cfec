import type React from 'react';
import { Page } from '../../components/Page';
import { Section } from '../../components/Section';
import { paths } from '../../paths';
import { RetainedDataList } from './RetainedDataList';
import { DATA_CATEGORIES } from './dataCategories';

const LEAD = 'What Knotyard stores about you, who sees it, and for how long.';

export const PrivacyPage: React.FC = () => (
  <Page
    title="Privacy Policy"
    lead={LEAD}
    preview={{ description: LEAD }}
    actions={
      <>
        <a className="chip" href={paths.exportData}>
          Export my data
        </a>
        <a className="chip" href={paths.deleteAccount}>
          Delete my account
        </a>
      </>
    }>
    <p>
      You can browse without an account. There are no adverts and no third-party
      analytics, and nothing tracks you across other apps or sites. We count
      views of each product, so that its owner can see them.
    </p>
    <Section title="What we store">
      <ul className="card rows">
        {Object.entries(DATA_CATEGORIES).map(
          ([heading, { description, retention }]) => (
            <li key={heading} className="row">
              <h3>{heading}</h3>
              <p className="whole">{description}</p>
              <p className="whole muted">{retention}</p>
            </li>
          ),
        )}
      </ul>
    </Section>
    <div className="prose">
      <h2>Who sees it</h2>
      <ul>
        <li>
          <strong>Everyone</strong> sees your name, handle, picture, Knots and
          when you joined, your listings with their verified revenue and cloud
          cost, your writing, and your entry in the investor directory.
        </li>
        <li>
          <strong>A product’s owner</strong> sees how many people and investors
          viewed it, and which investors watch it. They aren’t told who viewed
          it or who voted.
        </li>
        <li>
          <strong>Operators,</strong> who run Knotyard, see your email address,
          your investor application, reports and removed content. Their pages
          open a conversation only while a report on it is waiting, and record
          each reading.
        </li>
        <li>
          <strong>Our mail server and push relay</strong> carry your sign-in
          codes and the notifications you’ve left on, which can quote the start
          of a message.
        </li>
      </ul>

      <h2>On your own device</h2>
      <p>
        The website’s cookies keep you signed in, protect forms from forgery,
        remember a sign-in that is under way, and carry a notice to the next
        page. The app keeps your sign-in token in the phone’s keychain, and
        stores a random id for this install, a sign-in that is under way, your
        drafts, recent searches and the lists you last viewed.
      </p>

      <h2>Logs and backups</h2>
      <p>
        The server logs each request’s path, result and duration. It logs no
        tokens, codes or messages. A backup of the database holds what was
        stored when it was made, until that backup is discarded.
      </p>

      <h2 id="deletion">When you delete your account</h2>
      <p>Everything under “What we store” goes at once, except:</p>
      <RetainedDataList />
      <p>
        A keyed hash lets us recognize a value if we meet it again, but can’t be
        read back. If you are suspended and can’t sign in,{' '}
        <a href={paths.contact}>write to us</a> and an operator will delete your
        account.
      </p>
    </div>
  </Page>
);
