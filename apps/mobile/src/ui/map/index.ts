export { FreightMap, type FreightMapProps } from './FreightMap';
export type { MapTruck, TruckTone } from './map-content';
