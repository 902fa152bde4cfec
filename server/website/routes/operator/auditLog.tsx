import { listAuditLog } from '../../../services/moderation/auditLog';
import { MoreLink } from '../../components/MoreLink';
import { page } from '../../kit/route';
import { OperatorPage } from './OperatorPage';
import { operatorPaths } from './operatorPaths';
import { AuditLogRows } from './AuditLogRows';

export const auditLogRoutes = [
  page({
    path: operatorPaths.auditLog,
    access: 'operator',
    show: async ({ context, query: { cursor } }) => {
      const { items, nextCursor } = await listAuditLog(context, { cursor });
      return (
        <OperatorPage
          title="Audit log"
          lead="Everything operators have done, newest first.">
          <AuditLogRows entries={items} />
          <MoreLink cursor={nextCursor} />
        </OperatorPage>
      );
    },
  }),
];
