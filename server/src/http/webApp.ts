import { existsSync } from 'node:fs';
import { join } from 'node:path';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import { notFound } from './errors';
import type { Http } from './http';

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}\./;

export const hasWebApp = (folder: string): boolean => existsSync(join(folder, 'index.html'));

/** Serves the app's web build at `/app`. */
export async function registerWebApp(http: Http, folder: string): Promise<void> {
  http.get('/', { schema: { hide: true } }, (_request, reply) => reply.redirect('/app/'));
  await http.register(
    async (scope) => {
      await scope.register(helmet, {
        strictTransportSecurity: false,
        // The sign-in window reports back to the page that opened it.
        crossOriginOpenerPolicy: false,
        contentSecurityPolicy: {
          directives: {
            scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
            imgSrc: ["'self'", 'data:', 'blob:', 'http:', 'https:'],
            upgradeInsecureRequests: null,
          },
        },
      });
      await scope.register(staticFiles, {
        root: folder,
        preCompressed: true,
        cacheControl: false,
        setHeaders: (reply, path) =>
          reply.header(
            'cache-control',
            NAMED_BY_CONTENT.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
          ),
      });
      // Every screen has an address of its own, and all of them load the one page.
      scope.setNotFoundHandler((request, reply) => {
        if (/^\/app\/(_expo|assets)\//.test(request.url)) throw notFound('file');
        return reply.sendFile('index.html');
      });
    },
    { prefix: '/app' },
  );
}
