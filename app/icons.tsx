export { OwnIconsScreen as default } from '@features/icons/OwnIconsScreen';
