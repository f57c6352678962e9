export { TroubleshootingScreen as default } from '@/features/tools/reference/TroubleshootingScreen';
