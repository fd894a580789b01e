export * from './access';
export {
  confirmSubscription,
  knownSubscriptionSchema,
  withFailedCall,
  type KnownSubscription,
} from './known-subscription';
export { periodEndNotice, periodName } from './period-end';
