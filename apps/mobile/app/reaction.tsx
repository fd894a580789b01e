export { StandardGuideScreen as default } from '../src/features/reaction/guide/StandardGuideScreen';
