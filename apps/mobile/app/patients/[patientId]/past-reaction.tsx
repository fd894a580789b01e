export { PastReactionScreen as default } from '../../../src/features/reaction/past/PastReactionScreen';
