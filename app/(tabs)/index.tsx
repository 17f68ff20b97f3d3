export { MainMapScreen as default } from '@features/map/MainMapScreen';
