export { LogScreen as default } from '@/features/bakes/log/LogScreen';
