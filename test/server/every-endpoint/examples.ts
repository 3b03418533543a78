import { createAccountExamples } from './account-examples';
import { createOfficeExamples } from './office-examples';
import { createShipmentExamples } from './shipment-examples';

/**
 * Returns a function that creates fresh records and a valid request for the endpoint `name`, as
 * `{ user, params, input, file }`. Throws for an endpoint without an example, so that a new
 * endpoint fails the tests in this directory until it has one.
 */
export async function createExampleFactory(server, name) {
  const fixtures = { server, ...(await server.partners()) };
  const factories = {
    ...createAccountExamples(fixtures),
    ...createOfficeExamples(fixtures),
    ...createShipmentExamples(fixtures),
  };
  if (!factories[name])
    throw new Error(`Add an example request for ${name} in ${import.meta.dirname}`);
  return factories[name];
}
