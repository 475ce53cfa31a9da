export { PassageListScreen as default } from '@/features/browse/PassageListScreen';
