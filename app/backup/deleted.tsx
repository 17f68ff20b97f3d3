export { DeletedFilesScreen as default } from '@features/backup/DeletedFilesScreen';
