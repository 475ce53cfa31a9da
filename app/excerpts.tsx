export { ExcerptsScreen as default } from '@/features/passage-cards/ExcerptsScreen';
