export { PassageScreen as default } from '@/features/reader/PassageScreen';
