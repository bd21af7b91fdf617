export { createRelinkError, rethrowAsCallError, toCallError } from './broker-call-errors';
export { createBrokerLinkFunctions } from './broker-link-functions';
export {
  findLinkedUserIds,
  markLinkExpired,
  readBrokerLink,
  storeBrokerSession,
} from './link-store';
export {
  ANONYMOUS_ACCOUNT,
  type BrokerRequestOptions,
  createAcquirePermit,
  type FeedCapacity,
  getFeedCapacity,
} from './rate-limit/broker-permits';
export {
  type BrokerConnection,
  connectLink,
  createBrokerConnection,
  runWithUserSession,
  unlinkBroker,
  type UserSession,
} from './user-session';
