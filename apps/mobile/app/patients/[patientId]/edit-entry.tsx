export { EditEntryScreen as default } from '../../../src/features/history/editing/EditEntryScreen';
