export { redirectOpenedFile as redirectSystemPath } from '@features/library/startImport';
