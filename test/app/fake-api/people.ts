import { randomUUID } from 'node:crypto';
import { STAFF } from '../../freight';

function company(name, kind, staff) {
  const workspace = {
    id: randomUUID(),
    name,
    kind,
    address: null,
    createdAt: '2026-01-05T08:00:00.000Z',
  };
  const person = (role) => ({
    id: randomUUID(),
    email: `${role}@${kind}.example`,
    name: staff[role],
    phone: null,
    language: 'en',
    role,
    workspaceId: workspace.id,
    workspace,
    drives: role === 'driver',
    pushToken: null,
    notifyPrefs: {},
  });
  return {
    ...workspace,
    admin: person('admin'),
    booker: person('booker'),
    dispatcher: person('dispatcher'),
    driver: person('driver'),
  };
}

export function somePartners() {
  const shipper = company('Maasdal Foods', 'shipper', STAFF.shipper);
  const carrier = company('Warta Trans', 'carrier', STAFF.carrier);
  const users = [shipper, carrier].flatMap(({ admin, booker, dispatcher, driver }) => [
    admin,
    booker,
    dispatcher,
    driver,
  ]);
  return { shipper, carrier, users };
}
