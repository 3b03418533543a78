import type { BookingInput, CargoLine } from '@wayload/core';

function line(
  description: string,
  pieces: number,
  weightKg: number,
  pallets: number | null,
): CargoLine {
  return { description, pieces, weightKg, pallets };
}

export const GOODS = {
  gouda: line('Gouda wheels, chilled', 1440, 18_400, 24),
  butter: line('Butter, 25 kg cartons', 240, 6150, 6),
  yoghurt: line('Yoghurt trays', 2600, 14_300, 26),
  peppers: line('Bell peppers', 2640, 13_900, 33),
  tomatoes: line('Vine tomatoes', 1200, 6480, 12),
  herbs: line('Fresh herbs', 480, 920, 4),
  fries: line('Frozen fries', 2100, 21_600, 30),
  cocoa: line('Cocoa beans in sacks', 384, 24_000, null),
  mangoes: line('Mangoes', 5280, 22_200, 20),
  rice: line('Basmati rice in sacks', 800, 20_000, null),
  cartons: line('Flat-packed cartons', 66, 7900, 33),
  gearboxes: line('Gearboxes in steel racks', 44, 19_800, null),
  washers: line('Washing machines', 168, 11_760, null),
  compressors: line('Fridge compressors', 1920, 17_300, 20),
};

const NOORDKADE = { terminal: 'Noordkade Terminal, Maasvlakte', returnDepot: 'Waalhaven Depot 3' };
const SCHELDEPOORT = {
  terminal: 'Scheldepoort Terminal, Antwerpen',
  returnDepot: 'Duisburg Depot 2',
};

// prettier-ignore
export const CONTAINERS = {
  cocoa:       { ...NOORDKADE, containerType: '40GP', containerNo: 'NKDU4812075', sealNo: 'CI204418', grossKg: 27_750, releaseRef: 'PIN-774019' },
  mangoes:     { ...NOORDKADE, containerType: 'reefer', containerNo: 'NKDU9304550', sealNo: 'BR771302', grossKg: 26_900, releaseRef: 'PIN-208836' },
  rice:        { ...SCHELDEPOORT, containerType: '20GP', containerNo: 'SPTU2176840', sealNo: 'IN559120', grossKg: 22_250, releaseRef: 'REL-55102' },
  compressors: { ...SCHELDEPOORT, containerType: '40HC', containerNo: 'SPTU6603913', sealNo: 'CN938846', grossKg: 21_300, releaseRef: 'REL-61877' },
} satisfies Partial<Record<keyof typeof GOODS, BookingInput['container']>>;
