export { RestoreScreen as default } from '@/features/pro/RestoreScreen';
