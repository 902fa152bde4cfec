import {
  faDownload,
  faEnvelope,
  faFlag,
  faScaleBalanced,
  faTrash,
} from '@fortawesome/free-solid-svg-icons';
import { getContactEmail } from '../../../services/privacy/contact';
import { Empty } from '../../components/Empty';
import { IconDisc } from '../../components/Icon';
import { Page } from '../../components/Page';
import { Row, Rows } from '../../components/Rows';
import { page } from '../../kit/route';
import { paths } from '../../paths';
import { PrivacyPage } from './PrivacyPage';
import { TermsPage } from './TermsPage';

const CONTACT_LEAD = 'Reach the people who run Knotyard.';

export const policyRoutes = [
  page({ path: paths.terms, access: 'public', show: () => <TermsPage /> }),
  page({ path: paths.privacy, access: 'public', show: () => <PrivacyPage /> }),
  page({
    path: paths.contact,
    access: 'public',
    show: ({ context }) => {
      const address = getContactEmail(context);
      return (
        <Page
          title="Contact"
          lead={CONTACT_LEAD}
          preview={{ description: CONTACT_LEAD }}>
          <Empty
            icon={faEnvelope}
            title={address}
            detail="If it’s about your account, write from that account’s address and give your handle.">
            <a className="button" href={`mailto:${address}`}>
              Write to us
            </a>
          </Empty>
          <Rows>
            <Row
              picture={<IconDisc of={faFlag} />}
              title="Report something"
              detail="Choose Report from its menu in the app. It goes straight to an operator’s queue."
            />
            <Row
              picture={<IconDisc of={faScaleBalanced} />}
              title="Suspended?"
              detail="Write to us to appeal, or to have your account deleted."
            />
            <Row
              picture={<IconDisc of={faDownload} />}
              title="Export my data"
              href={paths.exportData}
            />
            <Row
              picture={<IconDisc of={faTrash} />}
              title="Delete my account"
              href={paths.deleteAccount}
            />
          </Rows>
        </Page>
      );
    },
  }),
];
