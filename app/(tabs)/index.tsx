import { MapTab } from '@features/map/MapTab';

export default MapTab;
