export { HistoryScreen as default } from '@/features/compare/HistoryScreen';
