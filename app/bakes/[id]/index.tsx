export { BakeDetailScreen as default } from '@/features/bakes/detail/BakeDetailScreen';
