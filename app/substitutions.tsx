export { SubstitutionsScreen as default } from '@/features/tools/reference/SubstitutionsScreen';
