export * from './access';
export {
  confirmSubscription,
  knownSubscriptionSchema,
  withFailedCall,
  type KnownSubscription,
} from './known-subscription';
export { periodEndNotice, periodName, type PeriodEndNotice } from './period-end';
