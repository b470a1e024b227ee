import { readFileSync } from 'node:fs';
import cookie from '@fastify/cookie';
import formbody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import type { FastifyError, FastifyReply } from 'fastify';
import type { ComponentChildren } from 'preact';
import { renderToString } from 'preact-render-to-string';
import { z } from 'zod';
import { bearerToken } from '../http/bearer';
import { answerError, toApiError } from '../http/errors';
import type { Http } from '../http/http';
import { shippedPath } from '../paths';
import type { Services } from '../services';
import { Frame, type Section } from './Frame';
import { createGuard } from './guard';
import { Heading, Notice } from './parts';
import { SignIn } from './SignIn';

export type SendPage = (reply: FastifyReply, title: string, content: ComponentChildren) => unknown;

export interface Admin {
  /** Adds a tab. Routes given to `staff` take their whole path, and let in only staff. */
  addSection(section: Section, addRoutes: (staff: Http, sendPage: SendPage) => unknown): void;
  /** Adds routes under `/admin/api`, which have no tab. */
  addApi(addRoutes: (staff: Http) => unknown): void;
}

const OWN = ["'self'"];
const NONE = ["'none'"];

const signInSchema = z.object({
  token: z.string().trim(),
  next: z
    .string()
    .regex(/^\/admin\/[!-~]*$/)
    .catch('/admin'),
});

export function registerAdmin(http: Http, services: Services): Admin {
  const guard = createGuard(http, services);
  const style = readFileSync(shippedPath('server/src/admin/style.css'));
  const sections: Section[] = [];

  function addScope(current: Section | undefined, addRoutes: Parameters<Admin['addSection']>[1]) {
    const send = (reply: FastifyReply, frame: Omit<Parameters<typeof Frame>[0], 'sections'>) =>
      reply
        .type('text/html; charset=utf-8')
        .send(`<!doctype html>${renderToString(<Frame {...frame} sections={sections} />)}`);
    const sendPage: SendPage = (reply, title, children) =>
      send(reply, { title, current, children });

    http.register(async (scope) => {
      await scope.register(helmet, {
        strictTransportSecurity: false,
        // Under helmet's `no-referrer`, browsers send our own forms with the origin "null".
        referrerPolicy: { policy: 'same-origin' },
        contentSecurityPolicy: {
          useDefaults: false,
          directives: {
            defaultSrc: NONE,
            baseUri: NONE,
            frameAncestors: NONE,
            styleSrc: OWN,
            imgSrc: OWN,
            formAction: OWN,
          },
        },
      });
      await scope.register(cookie);
      await scope.register(formbody);
      scope.addHook('onRoute', (route) => {
        if (!route.url.startsWith('/admin/api/')) route.schema = { ...route.schema, hide: true };
      });
      scope.addHook('onRequest', async (request, reply) => {
        reply.header('cache-control', 'no-store');
        await guard.refuseCrossSite(request);
        if (current) await guard.requireStaff(request);
      });
      scope.setErrorHandler((error: FastifyError, request, reply) => {
        if (request.url.startsWith('/admin/api/') || bearerToken(request.headers))
          return answerError(error, request, reply);
        const { statusCode, message } = toApiError(error, request);
        reply.code(statusCode);
        if (statusCode === 401) {
          const next = request.method === 'GET' ? request.url : '/admin';
          return send(reply, { title: 'Sign in', children: <SignIn next={next} /> });
        }
        return sendPage(reply, 'That did not work', [
          <Heading title="That did not work" />,
          <Notice tone="loss">{message}</Notice>,
          <p>Your browser’s Back button returns to what you typed.</p>,
        ]);
      });
      await addRoutes(scope as unknown as Http, sendPage);
    });
  }

  addScope(undefined, (open, sendPage) => {
    open.get('/admin/style.css', (_request, reply) => reply.type('text/css').send(style));
    for (const path of ['/admin', '/admin/'])
      open.get(path, { onRequest: guard.requireStaff }, (_request, reply) =>
        sections[0]
          ? reply.redirect(sections[0].path)
          : sendPage(reply, 'Staff', <Heading title="Nothing to manage" />),
      );
    open.post('/admin/sign-in', { schema: { body: signInSchema } }, async (request, reply) => {
      const { token, next } = request.body;
      if (!(await guard.isAdminToken(request, token))) {
        const form = <SignIn next={next} fault="That is not the admin token." />;
        return sendPage(reply.code(401), 'Sign in', form);
      }
      await guard.sessions.start(reply);
      return reply.redirect(next, 303);
    });
    open.post('/admin/sign-out', (_request, reply) =>
      guard.sessions.end(reply).redirect('/admin', 303),
    );
  });

  return {
    addSection(section, addRoutes) {
      sections.push(section);
      addScope(section, addRoutes);
    },
    addApi: (addRoutes) => addScope({ title: 'API', path: '/admin/api' }, addRoutes),
  };
}
