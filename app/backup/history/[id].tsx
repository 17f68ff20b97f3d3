export { VersionsScreen as default } from '@features/backup/VersionsScreen';
