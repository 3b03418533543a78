import {
  API_HEADER,
  clockLagMs,
  DEVICE_TIME_HEADER,
  endpoints,
  LANGUAGES,
  Refusal,
  worksIn,
  type Access,
  type Endpoint,
  type EndpointName,
  type Endpoints,
  type Language,
} from '@wayload/core';
import {
  Router,
  type ErrorRequestHandler,
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import { bearerTokenOf, type Reply, type Routes } from './call';
import { createContext, type Context, type Services, type Viewer } from './context';
import { answerWithProblem } from './problem-reply';
import { getNetworkKey, getTrackerKey, type RateLimiter } from './rate-limit';
import { readRequest } from './request-input';

interface AccessControl {
  authenticate: (context: Context, token: string) => Promise<Viewer>;
  rateLimiter: RateLimiter;
}

/** Serves the endpoint table. Every request takes the same steps: admit, read, run, answer, log. */
export function createApiRouter(
  services: Services,
  routes: Routes<Endpoints>,
  { authenticate, rateLimiter }: AccessControl,
): [Router, ErrorRequestHandler] {
  /** Authenticates the request and counts it against its caller's rate limit. */
  async function admitRequest(
    endpoint: Endpoint,
    context: Context,
    request: Request,
  ): Promise<Viewer | null> {
    // A 429 would make a load balancer take a healthy process out of service.
    if (endpoint === endpoints.checkHealth) return null;
    if (endpoint.access === 'public') {
      rateLimiter.countRequest(getTrackerKey(request) ?? getNetworkKey(request));
      return null;
    }

    const viewer = await authenticate(context, bearerTokenOf(request)).catch((error: unknown) => {
      if (error instanceof Refusal && error.code === 'unauthenticated')
        rateLimiter.countRequest(getNetworkKey(request));
      throw error;
    });
    rateLimiter.countRequest(viewer.id);
    return viewer;
  }

  function serve(endpoint: Endpoint, route: (call: never) => Promise<unknown>): RequestHandler {
    return async (request, response) => {
      const began = performance.now();
      const context = createContext(services);
      let viewer: Viewer | null = null;
      try {
        viewer = await admitRequest(endpoint, context, request);
        requireRole(endpoint.access, viewer);
        const call = {
          viewer,
          ...context,
          ...(await readRequest(endpoint, request, response)),
          language: viewer?.language ?? languageAskedFor(request),
          clockLagMs: clockLagMs(request.get(DEVICE_TIME_HEADER), context.now),
          request,
        };
        // The checks above came from the same table entry that types this route's call.
        const answer = await route(call as never).catch((error: unknown) => {
          // Like an unknown token, an unknown tracker secret counts against its network.
          if (error instanceof Refusal && error.code === 'not_found' && getTrackerKey(request))
            rateLimiter.countRequest(getNetworkKey(request));
          throw error;
        });

        if (typeof answer === 'function') await (answer as Reply)(response);
        else if (endpoint.output) response.status(endpoint.creates ? 201 : 200).json(answer);
        else response.status(204).end();
      } catch (error) {
        answerWithProblem(
          response,
          error,
          viewer?.language ?? languageAskedFor(request),
          services.log,
        );
      }
      // The route's pattern, never its URL: that holds ids, search terms and secrets.
      const ms = Math.round(performance.now() - began);
      services.log.info({
        method: endpoint.method,
        route: endpoint.path,
        status: response.statusCode,
        ms,
      });
    };
  }

  // Mounted after the router, not in it, so that it also handles errors from earlier middleware.
  const handleError: ErrorRequestHandler = (error, request, response, _next) =>
    answerWithProblem(setApiHeaders(response), error, languageAskedFor(request), services.log);

  const router = Router().use((_request, response, next) => {
    setApiHeaders(response);
    next();
  });
  for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
    const method = endpoint.method.toLowerCase() as Lowercase<Endpoint['method']>;
    router[method](endpoint.path, serve(endpoint, routes[name as EndpointName]));
  }
  return [router.use((_request, _response, next) => next(new Refusal('not_found'))), handleError];
}

function setApiHeaders(response: Response): Response {
  return response.setHeader(API_HEADER, '1').setHeader('Cache-Control', 'no-store');
}

function requireRole(access: Access, viewer: Viewer | null): void {
  if (access === 'public' || access === 'signedIn') return;
  if (!viewer || !worksIn(access, viewer)) throw new Refusal('forbidden');
}

function languageAskedFor(request: Request): Language {
  const best = request.acceptsLanguages(...LANGUAGES);
  return LANGUAGES.find((language) => language === best) ?? 'en';
}
