import type { Role, VehicleTerms, WorkspaceKind } from '@wayload/core';

export interface Company {
  name: string;
  kind: WorkspaceKind;
  address: string;
  domain: string;
  vehicles: VehicleTerms[];
}

export interface Person {
  name: string;
  email: string;
  phone: string;
  role: Role;
  company: Company;
}

export interface Driver extends Person {
  vehiclePlate: string;
}

export const MAASDAL: Company = {
  name: 'Maasdal Foods',
  kind: 'shipper',
  address: 'Waalhaven Zuidzijde 19, 3089 JH Rotterdam, Netherlands',
  domain: 'maasdal.example',
  vehicles: [],
};

export const WARTA: Company = {
  name: 'Warta Trans',
  kind: 'carrier',
  address: 'ul. Poznańska 140, 62-052 Komorniki, Poland',
  domain: 'warta.example',
  vehicles: [
    { plate: 'PO 4471K', trailerPlate: 'PO 118YR' },
    { plate: 'PO 8208M', trailerPlate: 'PO 204YR' },
    { plate: 'PZ 1935E', trailerPlate: 'PZ 371TN' },
    { plate: 'PZ 7662A', trailerPlate: 'PZ 455TN' },
    { plate: 'PO 2350T', trailerPlate: 'PO 926YS' },
    { plate: 'PO 9020C', trailerPlate: null },
  ],
};

export const RHEINBRUECKE: Company = {
  name: 'Rheinbrücke Spedition',
  kind: 'forwarder',
  address: 'Rotterdamer Straße 70, 47229 Duisburg, Germany',
  domain: 'rheinbruecke.example',
  vehicles: [{ plate: 'DU-RS 412', trailerPlate: 'DU-RS 907' }],
};

export const COMPANIES = [MAASDAL, WARTA, RHEINBRUECKE];

export const PARTNERSHIPS = [
  [MAASDAL, WARTA],
  [MAASDAL, RHEINBRUECKE],
  [RHEINBRUECKE, WARTA],
] as const;

function person(company: Company, role: Role, name: string, phone: string): Person {
  const email = `${name.toLowerCase().split(' ')[0]}@${company.domain}`;
  return { name, email, phone, role, company };
}

function driver(company: Company, name: string, phone: string, vehiclePlate: string): Driver {
  return { ...person(company, 'driver', name, phone), vehiclePlate };
}

export const PEOPLE = {
  anouk: person(MAASDAL, 'admin', 'Anouk de Vries', '+31 10 555 0110'),
  bram: person(MAASDAL, 'booker', 'Bram Jansen', '+31 10 555 0114'),
  femke: person(MAASDAL, 'booker', 'Femke Visser', '+31 10 555 0117'),
  agata: person(WARTA, 'admin', 'Agata Nowak', '+48 61 555 01 20'),
  dorota: person(WARTA, 'dispatcher', 'Dorota Zielińska', '+48 61 555 01 24'),
  piotr: driver(WARTA, 'Piotr Kowalski', '+48 555 010 471', 'PO 4471K'),
  marek: driver(WARTA, 'Marek Woźniak', '+48 555 010 208', 'PO 8208M'),
  ewa: driver(WARTA, 'Ewa Kamińska', '+48 555 010 935', 'PZ 1935E'),
  oleh: driver(WARTA, 'Oleh Bondarenko', '+48 555 010 662', 'PZ 7662A'),
  tomasz: driver(WARTA, 'Tomasz Dąbrowski', '+48 555 010 350', 'PO 2350T'),
  anke: person(RHEINBRUECKE, 'admin', 'Anke Vogel', '+49 203 555 0130'),
  bernd: person(RHEINBRUECKE, 'booker', 'Bernd Krüger', '+49 203 555 0132'),
  dirk: person(RHEINBRUECKE, 'dispatcher', 'Dirk Lehmann', '+49 203 555 0136'),
  ralf: driver(RHEINBRUECKE, 'Ralf Brandt', '+49 171 392 0041', 'DU-RS 412'),
};

export function staffOf(company: Company): Person[] {
  return Object.values(PEOPLE).filter((each) => each.company === company);
}

export function holderOf(role: Role, company: Company): Person {
  const holder = staffOf(company).find((each) => each.role === role);
  if (!holder) throw new Error(`${company.name} has no ${role}.`);
  return holder;
}
