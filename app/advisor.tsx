export { AdvisorScreen as default } from '@/features/advisor/AdvisorScreen';
