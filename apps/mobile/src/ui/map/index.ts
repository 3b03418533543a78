export { FreightMap, type FreightMapProps } from './FreightMap';
export type { MapStop, MapTruck, TruckTone } from './map-content';
