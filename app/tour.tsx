export { TourScreen as default } from '@/features/tour/TourScreen';
