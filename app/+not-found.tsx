export { NotFoundPage as default } from '@/ui/QueryPage';
