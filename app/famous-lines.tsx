export { FamousLinesScreen as default } from '@/features/famous-lines/FamousLinesScreen';
