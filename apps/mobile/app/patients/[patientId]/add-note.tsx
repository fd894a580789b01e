export { AddNoteScreen as default } from '../../../src/features/history/editing/AddNoteScreen';
