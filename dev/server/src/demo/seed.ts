import { DAY_MS, HOUR_MS } from '@wayload/core';
import { pickupTimeOf } from './booking';
import { COMPANIES, holderOf, PARTNERSHIPS, PEOPLE, staffOf, type Company } from './companies';
import { simulateLoad } from './load-story';
import { LOADS } from './loads';
import { openStage, type Stage, type Story } from './stage';

const FOUNDED_AGO_MS = 50 * DAY_MS;
const INBOXES_READ_AGO_MS = 5 * HOUR_MS;

const isPast = (moment: number): boolean => moment <= Date.now();

/** Plays the last seven weeks through the API, on an empty database. */
export async function seedDemo(databaseUrl: string): Promise<void> {
  const stage = await openStage(databaseUrl);
  const now = Date.now();
  try {
    await stage.play([seedCompanies(stage, now - FOUNDED_AGO_MS)], isPast);
    const loads = LOADS.map((load) => simulateLoad(stage, load, pickupTimeOf(load, now)));
    await stage.play([...loads, readingInboxes(stage, now - INBOXES_READ_AGO_MS)], isPast);
  } finally {
    await stage.close();
  }
}

async function* seedCompanies(stage: Stage, moment: number): Story {
  yield moment;
  for (const person of Object.values(PEOPLE)) {
    const newcomer = await stage.as(person);
    await newcomer('updateMe', { name: person.name, phone: person.phone });
  }
  for (const company of COMPANIES) await createCompany(stage, company);
  for (const [inviter, invited] of PARTNERSHIPS) await link(stage, inviter, invited);
}

async function createCompany(stage: Stage, company: Company): Promise<void> {
  const { name, kind, address } = company;
  const admin = await stage.as(holderOf('admin', company));
  await admin('createWorkspace', { name, kind });
  await admin('updateWorkspace', { name, address });
  for (const vehicle of company.vehicles) await admin('addVehicle', vehicle);

  for (const person of staffOf(company).filter(({ role }) => role !== 'admin')) {
    const { id } = await admin('inviteColleague', { email: person.email, role: person.role });
    const colleague = await stage.as(person);
    await colleague('acceptInvite', undefined, { id });
  }
}

async function link(stage: Stage, inviter: Company, invited: Company): Promise<void> {
  const contact = holderOf('admin', invited);
  const [one, other] = [await stage.as(holderOf('admin', inviter)), await stage.as(contact)];
  const { id } = await one('invitePartner', { email: contact.email });
  await other('acceptPartnership', undefined, { id });
}

async function* readingInboxes(stage: Stage, moment: number): Story {
  yield moment;
  for (const person of Object.values(PEOPLE)) {
    const reader = await stage.as(person);
    await reader('markAllNotificationsRead');
  }
}
