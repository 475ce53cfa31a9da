export { ListScreen as default } from '@/features/library/ListScreen';
