export { TroubleEntryScreen as default } from '@/features/tools/reference/TroubleEntryScreen';
