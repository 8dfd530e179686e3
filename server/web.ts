/** Serves the web build beside the API, and sets the security headers of both. */
import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Request, RequestHandler } from 'express';
import expressStaticGzip from 'express-static-gzip';
import helmet from 'helmet';

/** Files whose names hold a hash of their content. */
const FINGERPRINTED = /^\/(_expo\/static|assets)\//;
/** What a browser may open that is not a screen: the server's own pages, and files. */
const NOT_A_SCREEN = /^\/(f\/|images\/|\.well-known\/|health$)|\.\w+$/;

export interface Web {
  /** Goes before the API, since a screen may share its path with a call. */
  screens: RequestHandler[];
  /** Goes after the API, so that a call never waits for the disk. */
  files: RequestHandler[];
}

/** For the API's answers, in which nothing may load or run. */
export const securityHeaders: RequestHandler = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
  },
  // These do nothing for such an answer in today's browsers, and each costs every call some time.
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
});

function inlineScriptHashes(html: string): string[] {
  return [...html.matchAll(/<script\b[^>]*>(.*?)<\/script>/gis)].flatMap(([, script]) =>
    script ? `'sha256-${createHash('sha256').update(script).digest('base64')}'` : []
  );
}

function appHeaders(html: string): RequestHandler {
  const local = ["'self'", 'blob:', 'data:'];
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", ...inlineScriptHashes(html)],
        // React Native for Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // `https:` is for the map tiles that an operator may set.
        imgSrc: [...local, 'https:'],
        mediaSrc: local,
        connectSrc: local,
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // Tile servers ask which site is calling. They never learn the screen.
    referrerPolicy: { policy: 'strict-origin' },
  });
}

function opensScreen({ method, headers, path }: Request): boolean {
  const isNavigation = ['GET', 'HEAD'].includes(method) && !!headers.accept?.includes('text/html');
  return isNavigation && !NOT_A_SCREEN.test(path);
}

/** Serves nothing when `root` holds no build. */
export function webBuild(root: string): Web {
  const index = path.join(root, 'index.html');
  if (!existsSync(index)) return { screens: [], files: [] };

  const headers = appHeaders(readFileSync(index, 'utf8'));
  const sendFile = expressStaticGzip(root, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      redirect: false,
      setHeaders(response) {
        const lasting = FINGERPRINTED.test(response.req.url ?? '');
        response.setHeader(
          'Cache-Control',
          lasting ? 'public, max-age=31536000, immutable' : 'no-cache'
        );
        // A file that varied by Accept would never be found again in the service worker's cache.
        const screen = response.req.headers.accept?.includes('text/html');
        response.setHeader('Vary', screen ? 'Accept, Accept-Encoding' : 'Accept-Encoding');
      },
    },
  });

  const screens: RequestHandler = (request, response, next) => {
    response.setHeader('Vary', 'Accept');
    if (!opensScreen(request)) return next();
    request.url = '/index.html';
    headers(request, response, () => sendFile(request, response, next));
  };
  return { screens: [screens], files: [headers, sendFile] };
}
