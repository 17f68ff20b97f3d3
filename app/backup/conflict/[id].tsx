export { ConflictScreen as default } from '@features/backup/ConflictScreen';
