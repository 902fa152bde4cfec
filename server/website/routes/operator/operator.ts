import { contentRoutes } from './content';
import { investorRoutes } from './investors';
import { peopleRoutes } from './people';
import { personRoutes } from './person';
import { priceRoutes } from './prices';
import { queueRoutes } from './queue';
import { auditLogRoutes } from './auditLog';
import { reportRoutes } from './reports';
import { toolRoutes } from './tools';

export const operatorRoutes = [
  ...queueRoutes,
  ...reportRoutes,
  ...contentRoutes,
  ...peopleRoutes,
  ...personRoutes,
  ...investorRoutes,
  ...toolRoutes,
  ...priceRoutes,
  ...auditLogRoutes,
];
