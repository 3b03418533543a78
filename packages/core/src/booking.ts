// `@wayload/core/booking`: the rules that read, create and amend bookings. They depend on the large
// time zone table, which the main entry omits so that the app's first screen loads without it.
export * from './imports/conventions';
export * from './imports/headings';
export {
  groupLoads,
  mapSheetRow,
  type CellNote,
  type LoadRow,
  type LoadRows,
} from './imports/load-rows';
export * from './imports/read-load';
export { groupCarriersByName, type NamedCarrier } from './imports/row-carrier';
export { placeNameIn, placesByName, type PlacesByName } from './imports/row-site';
export { parseTypedDay } from './imports/typed-day';
export type { ImportSetting } from './imports/typed-load';
export * from './shipments/amend';
export * from './shipments/book';
export * from './shipments/booking-warnings';
export * from './shipments/read-booking';
export * from './values/time-zone';
