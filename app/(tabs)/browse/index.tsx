export { ClassicsScreen as default } from '@/features/browse/ClassicsScreen';
