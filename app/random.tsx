export { RandomScreen as default } from '@/features/today/PickScreens';
