export { UpgradeScreen as default } from '@/features/pro/UpgradeScreen';
