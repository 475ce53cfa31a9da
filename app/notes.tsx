export { NotesScreen as default } from '@/features/library/NotesScreen';
