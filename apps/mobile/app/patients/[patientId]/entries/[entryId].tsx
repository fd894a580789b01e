export { EntryScreen as default } from '../../../../src/features/history/entry/EntryScreen';
