export * from './access';
export {
  confirmSubscription,
  knownSubscriptionSchema,
  type KnownSubscription,
} from './known-subscription';
export * from './while-locked';
