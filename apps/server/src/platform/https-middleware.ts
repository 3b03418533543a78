import { endpoints, Refusal } from '@wayload/core';
import type { RequestHandler } from 'express';
import helmet from 'helmet';

const API_PATH = /^\/api(\/|$)/i;
const HEALTH_PATH = `/api${endpoints.checkHealth.path}`;

/** API responses omit the headers that apply only to HTML documents. */
const setApiSecurityHeaders = helmet({
  contentSecurityPolicy: false,
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});

function createPageHeaderMiddleware(sentryDsn: string | undefined): RequestHandler {
  const sentryOrigins = sentryDsn ? [new URL(sentryDsn).origin] : [];
  return helmet({
    xFrameOptions: { action: 'deny' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        scriptSrc: ["'self'"],
        // React Native for Web and Expo's font loader write their style sheets as the app runs.
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'"],
        manifestSrc: ["'self'"],
        // Photos and the map's worker are blobs.
        imgSrc: ["'self'", 'blob:', 'data:'],
        workerSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'blob:', ...sentryOrigins],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });
}

/** Requires HTTPS and sets security headers. Load balancers may call the health check over HTTP. */
export function createHttpsMiddleware(publicUrl: string, sentryDsn?: string): RequestHandler {
  const setPageSecurityHeaders = createPageHeaderMiddleware(sentryDsn);

  return (request, response, next) => {
    const { path, url, secure } = request;
    const isApiRequest = API_PATH.test(path);
    if (secure && isApiRequest) return setApiSecurityHeaders(request, response, next);
    if (secure) return setPageSecurityHeaders(request, response, next);
    if (path === HEALTH_PATH) return next();
    // A redirect would hide from an API client that it has sent its token unencrypted.
    if (isApiRequest) return next(new Refusal('https_required'));
    response.redirect(308, publicUrl + (url.startsWith('/') ? url : '/'));
  };
}
