import type { ProductKey } from './products';
import type { ToolName } from './tools';

interface SampleSwitch {
  from: ToolName;
  to: ToolName;
  /** Who made it, and how many months ago. Each has `to` in its stack. */
  monthsAgo: Partial<Record<ProductKey, number>>;
}

export const SWITCHES: SampleSwitch[] = [
  {
    from: 'Harborhost',
    to: 'Quaystack',
    monthsAgo: {
      postloom: 3,
      hookharbor: 2,
      pricepatch: 2,
      replyard: 2,
      hirelark: 2,
      proofsheet: 1,
      kinfolio: 1,
      kotonoha: 1,
      handover: 0,
    },
  },
  {
    from: 'Harborhost',
    to: 'Ironshed',
    monthsAgo: { formhaven: 3, voxnote: 2, menumint: 2, sunledger: 1 },
  },
  {
    from: 'Harborhost',
    to: 'Cirrolane',
    monthsAgo: { clausewise: 5, inktrace: 1 },
  },
  {
    from: 'Cirrolane',
    to: 'Harborhost',
    monthsAgo: { dunwell: 18, cartwise: 17, grantline: 5, splitsprout: 4 },
  },
  {
    from: 'Cirrolane',
    to: 'Ironshed',
    monthsAgo: { trailmoth: 14, flakewatch: 6 },
  },
  {
    from: 'Mailferry',
    to: 'Postwren',
    monthsAgo: {
      tidepool: 5,
      formhaven: 5,
      pollen: 4,
      wholesail: 4,
      grantline: 4,
      tutorloft: 3,
    },
  },
  { from: 'Mailferry', to: 'Sendlark', monthsAgo: { hirelark: 4, molarly: 3 } },
  {
    from: 'Bucketry',
    to: 'Hullstore',
    monthsAgo: {
      proofsheet: 8,
      castaway: 7,
      clipwright: 7,
      hookharbor: 6,
      voxnote: 2,
    },
  },
  {
    from: 'Tracklily',
    to: 'Umami',
    monthsAgo: { pollen: 10, kernhouse: 9, grantline: 9 },
  },
  {
    from: 'Tracklily',
    to: 'Countwell',
    monthsAgo: { castaway: 9, lullwave: 8 },
  },
  {
    from: 'Pagerowl',
    to: 'Faultwick',
    monthsAgo: { dunwell: 11, replyard: 10 },
  },
  {
    from: 'Gangway',
    to: 'Keycloak',
    monthsAgo: { schemaship: 13, hourglade: 12 },
  },
  {
    from: 'MongoDB',
    to: 'PostgreSQL',
    monthsAgo: { fieldwren: 15, hirelark: 11, splitsprout: 1 },
  },
  { from: 'MySQL', to: 'PostgreSQL', monthsAgo: { tutorloft: 4 } },
  { from: 'PostgreSQL', to: 'SQLite', monthsAgo: { formhaven: 3 } },
  { from: 'React', to: 'htmx', monthsAgo: { ferryboard: 12, plotpatch: 2 } },
  { from: 'Lexiforge', to: 'llama.cpp', monthsAgo: { voxnote: 16 } },
];
