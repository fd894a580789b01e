export { PastReactionScreen as default } from '../../../src/features/reaction/PastReactionScreen';
