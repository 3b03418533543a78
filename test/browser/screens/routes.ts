import { createRequire } from 'node:module';

// Playwright compiles the app's package as CommonJS, whose named exports `import` cannot see.
const require = createRequire(import.meta.url);
const { memberLinks, visitorLinks } = require('../../../apps/mobile/src/app/links');

/** Route name to path pattern, from the app's own linking configuration. */
export const MEMBER_ROUTES = flattenRoutes(memberLinks.config);
export const VISITOR_ROUTES = flattenRoutes(visitorLinks.config);

function flattenRoutes({ screens }) {
  const routes = Object.entries(screens).map(([name, config]) =>
    config.screens ? flattenRoutes(config) : { [name]: config.path ?? config },
  );
  return Object.assign({}, ...routes);
}

export function buildPath({ viewer, route, shipment }, seed) {
  const routes = viewer === 'visitor' ? VISITOR_ROUTES : MEMBER_ROUTES;
  const params = { id: seed.shipments[shipment]?.id, token: 'expired' };
  return `/${routes[route].replace(/:(\w+)/g, (_, name) => params[name])}`;
}
