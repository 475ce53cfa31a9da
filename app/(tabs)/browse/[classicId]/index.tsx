export { SectionsScreen as default } from '@/features/browse/SectionsScreen';
