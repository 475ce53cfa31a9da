export { HuntScreen as default } from '@/features/hunt/HuntScreen';
