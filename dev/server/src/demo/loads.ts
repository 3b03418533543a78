import { PEOPLE, RHEINBRUECKE, WARTA } from './companies';
import type { DrivenLoad, Load } from './load';

const { bram, femke, bernd, piotr, marek, ewa, oleh, tomasz, ralf } = PEOPLE;

const CHILLED = 'Keep at +4 °C. Pre-cool the trailer and hand over the temperature log.';
const FROZEN = 'Keep at −20 °C throughout.';
const STRAPPED = 'Loaded from the side. Bring 16 straps and anti-slip mats.';

// prettier-ignore
const PAST: Load[] = [
  { status: 'delivered', by: bram, driver: piotr, pickup: { day: -30, hour: 8 }, from: ['rotterdam'], to: ['poznan'], goods: ['gouda'], notes: CHILLED, fuelLitres: 412 },
  { status: 'delivered', by: bernd, driver: marek, pickup: { day: -28, hour: 7 }, from: ['wroclaw'], to: ['duisburg'], goods: ['washers'], fuelLitres: 365 },
  { status: 'delivered', by: femke, driver: ralf, pickup: { day: -26, hour: 6 }, from: ['maasvlakte'], to: ['zwolle'], goods: 'cocoa' },
  { status: 'delivered', by: femke, driver: ewa, pickup: { day: -24, hour: 13 }, from: ['venlo'], to: ['berlin'], goods: ['peppers'], lateMinutes: 95, fuelLitres: 298,
    issue: { at: 'berlin', category: 'delay', description: 'The A2 was closed near Magdeburg after an accident.', resolved: 'Spreefrucht took the load on a later slot.' } },
  { status: 'delivered', by: bram, driver: oleh, pickup: { day: -22, hour: 9 }, from: ['zwolle', 'rotterdam'], to: ['rungis'], goods: ['gouda', 'butter'], notes: CHILLED },
  { status: 'delivered', by: bernd, driver: tomasz, pickup: { day: -20, hour: 10 }, from: ['stuttgart'], to: ['leipzig'], goods: ['gearboxes'], notes: STRAPPED, fuelLitres: 240 },
  { status: 'delivered', by: bram, driver: marek, pickup: { day: -18, hour: 8 }, from: ['rotterdam'], to: ['frankfurt', 'munich'], goods: ['fries'], notes: FROZEN, amended: 'window', fuelLitres: 388 },
  { status: 'delivered', by: femke, driver: piotr, pickup: { day: -16, hour: 11 }, from: ['venlo'], to: ['prague'], goods: ['tomatoes', 'herbs'], fuelLitres: 331,
    issue: { at: 'prague', category: 'damage', description: 'One pallet of tomatoes leaned over. 14 boxes are crushed.', acknowledged: 'Noted on the consignment note.', resolved: 'Credit note sent for 14 boxes.' } },
  { status: 'cancelled', by: bram, carrier: WARTA, pickup: { day: -15, hour: 9 }, from: ['zwolle'], to: ['hamburg'], goods: ['yoghurt'], reason: 'The customer withdrew the order.' },
  { status: 'delivered', by: bernd, driver: oleh, pickup: { day: -13, hour: 7 }, from: ['antwerp'], to: ['wroclaw'], goods: 'compressors', fuelLitres: 455 },
  { status: 'delivered', by: bram, driver: ewa, pickup: { day: -12, hour: 12 }, from: ['rotterdam'], to: ['lyon'], goods: ['gouda'], notes: CHILLED, lateMinutes: 210, fuelLitres: 402,
    issue: { at: 'rotterdam', category: 'vehicle_breakdown', description: 'Flat tyre on the trailer’s second axle.', acknowledged: 'The tyre service is on its way.', resolved: 'Tyre changed. The cooling ran throughout.' } },
  { status: 'delivered', by: femke, driver: ralf, pickup: { day: -10, hour: 7 }, from: ['hannover'], to: ['venlo'], goods: ['cartons'] },
  { status: 'delivered', by: bram, driver: tomasz, pickup: { day: -9, hour: 8 }, from: ['zwolle'], to: ['poznan', 'lodz'], goods: ['yoghurt', 'butter'], notes: CHILLED, amended: 'weight', fuelLitres: 476 },
  { status: 'rejected', by: femke, carrier: RHEINBRUECKE, pickup: { day: -7, hour: 6 }, from: ['venlo'], to: ['munich'], goods: ['peppers'], reason: 'No refrigerated trailer is free that day.' },
  { status: 'delivered', by: femke, driver: marek, pickup: { day: -7, hour: 10 }, from: ['venlo'], to: ['munich'], goods: ['peppers'], fuelLitres: 310 },
  { status: 'delivered', by: bram, driver: ralf, pickup: { day: -6, hour: 6 }, from: ['antwerp'], to: ['rotterdam'], goods: 'rice', lateMinutes: 50 },
  { status: 'delivered', by: bernd, driver: ewa, pickup: { day: -5, hour: 9 }, from: ['wroclaw'], to: ['hamburg'], goods: ['washers'], fuelLitres: 284 },
  { status: 'delivered', by: bernd, driver: ralf, pickup: { day: -4, hour: 8 }, from: ['stuttgart'], to: ['duisburg'], goods: ['gearboxes'], notes: STRAPPED, fuelLitres: 265 },
  { status: 'delivered', by: femke, driver: oleh, pickup: { day: -3, hour: 7 }, from: ['venlo'], to: ['lille', 'rungis'], goods: ['tomatoes', 'herbs'],
    exception: { outcome: 'partial', remarks: '468 of 480 boxes of herbs received.' },
    issue: { at: 'rungis', category: 'shortage', description: 'The consignee counts 468 boxes of herbs, not 480.', acknowledged: 'Asked Venlo for the loading tally.' } },
  { status: 'delivered', by: bram, driver: piotr, pickup: { day: -2, hour: 12 }, from: ['rotterdam'], to: ['frankfurt'], goods: ['gouda'], notes: CHILLED, fuelLitres: 300, thread: 'pallets' },
];

/** A simulated truck runs each of these, again and again. */
// prettier-ignore
export const RUNNING: DrivenLoad[] = [
  { status: 'in_transit', by: bram, driver: marek, pickup: { inHours: -3 }, from: ['rotterdam'], to: ['frankfurt'], goods: ['gouda', 'butter'], notes: CHILLED, fuelLitres: 342, thread: 'ramp' },
  { status: 'in_transit', by: femke, driver: ewa, pickup: { inHours: -4 }, from: ['venlo'], to: ['hamburg'], goods: ['peppers'], lateMinutes: 150,
    issue: { at: 'venlo', category: 'delay', description: 'The A1 is down to one lane before Bremen. I won’t make the window.' } },
  { status: 'in_transit', by: bram, driver: oleh, pickup: { inHours: -2 }, from: ['rotterdam'], to: ['lille', 'rungis'], goods: ['fries'], notes: FROZEN, amended: 'weight' },
  { status: 'in_transit', by: bernd, driver: tomasz, pickup: { inHours: -3.5 }, from: ['stuttgart'], to: ['leipzig'], goods: ['gearboxes'], notes: STRAPPED, fuelLitres: 276, thread: 'pallets' },
  { status: 'in_transit', by: femke, driver: ralf, pickup: { inHours: -1.5 }, from: ['maasvlakte'], to: ['venlo'], goods: 'mangoes', notes: 'Keep the unit running at +10 °C.' },
];

// prettier-ignore
const COMING: Load[] = [
  { status: 'assigned', by: bram, driver: piotr, pickup: { inHours: 0.7 }, from: ['zwolle'], to: ['berlin'], goods: ['yoghurt', 'butter'], notes: CHILLED },
  { status: 'assigned', by: bernd, driver: piotr, pickup: { day: 3, hour: 8 }, from: ['wroclaw'], to: ['hannover', 'duisburg'], goods: ['washers'] },
  { status: 'assigned', by: femke, driver: ralf, pickup: { day: 1, hour: 9 }, from: ['maasvlakte'], to: ['zwolle'], goods: 'cocoa' },
  { status: 'assigned', by: femke, driver: ewa, pickup: { day: 2, hour: 7 }, from: ['hannover'], to: ['venlo'], goods: ['cartons'] },
  { status: 'accepted', by: bram, carrier: WARTA, pickup: { day: 1, hour: 13 }, from: ['rotterdam'], to: ['lodz'], goods: ['fries'], notes: FROZEN, amended: 'window' },
  { status: 'accepted', by: bernd, carrier: WARTA, pickup: { day: 2, hour: 7 }, from: ['antwerp'], to: ['wroclaw'], goods: 'compressors' },
  { status: 'accepted', by: femke, carrier: RHEINBRUECKE, pickup: { day: 3, hour: 6 }, from: ['venlo'], to: ['frankfurt'], goods: ['tomatoes', 'herbs'] },
  { status: 'requested', by: bram, carrier: WARTA, pickup: { day: 2, hour: 8 }, from: ['rotterdam', 'zwolle'], to: ['poznan', 'lodz'], goods: ['gouda', 'butter'], notes: CHILLED },
  { status: 'requested', by: femke, carrier: WARTA, pickup: { day: 3, hour: 11 }, from: ['venlo'], to: ['prague'], goods: ['peppers'] },
  { status: 'requested', by: bram, carrier: RHEINBRUECKE, pickup: { day: 4, hour: 6 }, from: ['antwerp'], to: ['rotterdam'], goods: 'rice' },
  { status: 'requested', by: bernd, carrier: WARTA, pickup: { day: 5, hour: 10 }, from: ['stuttgart'], to: ['leipzig'], goods: ['gearboxes'], notes: STRAPPED },
  { status: 'requested', by: bram, carrier: WARTA, pickup: { day: 6, hour: 9 }, from: ['zwolle'], to: ['munich'], goods: ['yoghurt'], notes: CHILLED },
  { status: 'rejected', by: bram, carrier: WARTA, pickup: { day: 1, hour: 6 }, from: ['rotterdam'], to: ['lyon'], goods: ['gouda'], reason: 'No truck near Rotterdam that morning. We could load a day later.' },
  { status: 'cancelled', by: femke, carrier: WARTA, pickup: { day: 2, hour: 12 }, from: ['venlo'], to: ['berlin'], goods: ['tomatoes'], reason: 'The harvest is a week behind.' },
  { status: 'accepted', by: bernd, carrier: RHEINBRUECKE, pickup: { day: 4, hour: 8 }, from: ['duisburg'], to: ['lille'], goods: ['washers'] },
];

export const LOADS = [...PAST, ...RUNNING, ...COMING];
