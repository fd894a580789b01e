export { HistoryScreen as default } from '../../../../src/features/history/list/HistoryScreen';
