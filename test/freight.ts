/** Bookings as the API takes them, between real places. Days count from today. */

export function dayAt(daysFromToday: number, utcTime: string) {
  const day = new Date(Date.now() + daysFromToday * 86_400_000).toISOString().slice(0, 10);
  return `${day}T${utcTime}:00.000Z`;
}

export const STAFF = {
  shipper: {
    admin: 'Anouk de Vries',
    booker: 'Bram Jansen',
    dispatcher: 'Daan Smit',
    driver: 'Ruud Bakker',
  },
  carrier: {
    admin: 'Agata Nowak',
    booker: 'Basia Wójcik',
    dispatcher: 'Dorota Zielińska',
    driver: 'Piotr Kowalski',
  },
  forwarder: {
    admin: 'Anke Vogel',
    booker: 'Bernd Krüger',
    dispatcher: 'Dirk Lehmann',
    driver: 'Ralf Brandt',
  },
};

export const ROTTERDAM = {
  siteName: 'Maasdal Cold Store',
  address: 'Waalhaven Zuidzijde 19, 3089 JH Rotterdam',
  town: 'Rotterdam',
  lat: 51.8776,
  lng: 4.4409,
};

export const FRANKFURT = {
  siteName: 'Mainmarkt Lager',
  address: 'Hafenstraße 40, 60327 Frankfurt am Main',
  town: 'Frankfurt',
  lat: 50.1034,
  lng: 8.6566,
};

export const LODZ = {
  address: 'ul. Żółkiewskiego 3, Łódź',
  town: 'Łódź',
  lat: 51.7592,
  lng: 19.456,
};

export const aPickup = (overrides = {}) => ({
  kind: 'pickup',
  ...ROTTERDAM,
  windowFrom: dayAt(1, '07:00'),
  windowTo: dayAt(1, '09:00'),
  ...overrides,
});

export const aDelivery = (overrides = {}) => ({
  kind: 'delivery',
  ...FRANKFURT,
  windowFrom: dayAt(2, '07:00'),
  windowTo: dayAt(2, '11:00'),
  ...overrides,
});

export const aContainer = (overrides = {}) => ({
  containerType: '40HC',
  containerNo: 'CSQU3054383',
  sealNo: 'NL448812',
  grossKg: 22_400,
  terminal: 'Delta Terminal',
  releaseRef: 'PIN-774019',
  returnDepot: 'Duisburg Depot 2',
  ...overrides,
});

export const aBooking = (carrierWorkspaceId: string, overrides = {}) => ({
  type: 'container' in overrides ? 'container' : 'road',
  carrierWorkspaceId,
  shipper: { name: 'Maasdal Foods' },
  consignee: { name: 'Mainmarkt' },
  stops: [aPickup(), aDelivery()],
  cargo: [{ description: 'Cheese', pieces: 24, weightKg: 18_400, pallets: 24 }],
  notes: '',
  ...overrides,
});
