export { FileBrowserScreen as default } from '@features/library/FileBrowserScreen';
