/** Top-level Firestore collections. Access to each is declared in firebase/firestore.rules. */
export const COLLECTIONS = {
  // Written by their owner.
  strategies: 'strategies',
  scanners: 'scanners',
  watchlists: 'watchlists',

  // Written by the server, read by the user in `userId`.
  users: 'users',
  usage: 'usage',
  backtests: 'backtests',
  latestBacktests: 'latestBacktests',
  luckChecks: 'luckChecks',
  deployments: 'deployments',
  signals: 'signals',
  orders: 'orders',
  positions: 'positions',
  scans: 'scans',
  liveScans: 'liveScans',
  brokerStatuses: 'brokerStatuses',

  // Written by the operator or the server, read by every signed-in user.
  indicatorListings: 'indicatorListings',
  calendars: 'calendars',
  baskets: 'baskets',

  // Never readable by a client.
  brokerLinks: 'brokerLinks',
  brokerLinkAttempts: 'brokerLinkAttempts',
  candleSeries: 'candleSeries',
  instrumentMasters: 'instrumentMasters',
  stockIsins: 'stockIsins',
  contractExpiries: 'contractExpiries',
  rateLimits: 'rateLimits',
  pushTokens: 'pushTokens',
  purchases: 'purchases',
  referralCodes: 'referralCodes',
  accountDeletions: 'accountDeletions',
  publications: 'publications',
  evaluationJobs: 'evaluationJobs',
} as const;
