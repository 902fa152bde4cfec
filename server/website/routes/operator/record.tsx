import { readRecord } from '../../../services/moderation/record';
import { MoreLink } from '../../components/MoreLink';
import { page } from '../../kit/route';
import { OperatorPage } from './OperatorPage';
import { operatorPaths } from './operatorPaths';
import { RecordRows } from './RecordRows';

export const recordRoutes = [
  page({
    path: operatorPaths.record,
    access: 'operator',
    show: async ({ context, query: { cursor } }) => {
      const { items, nextCursor } = await readRecord(context, { cursor });
      return (
        <OperatorPage
          title="Record"
          lead="Everything operators have done, newest first.">
          <RecordRows entries={items} />
          <MoreLink cursor={nextCursor} />
        </OperatorPage>
      );
    },
  }),
];
