export {
  INVALID_ORDER,
  lastOrderTime,
  serverEntryTime,
  type DecideOrder,
  type OrderDecision,
} from './order';
export * from './order-schemas';
export * from './outlook';
export * from './pauses-and-holds';
export { changeStep, editPlan, isSameDose } from './plan-changes';
export * from './step-choice';
export * from './undo-visit';
export * from './visits';
