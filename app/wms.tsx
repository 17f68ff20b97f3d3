export { WmsScreen as default } from '@features/wms/WmsScreen';
