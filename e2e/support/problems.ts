import type { BrowserContext } from '@playwright/test';

/** Collects what must never happen: console errors, uncaught errors and traffic to another origin, which is refused. */
export function watchProblems(origin: string) {
  const seen: string[] = [];
  const allowed: RegExp[] = [];
  const isForeign = (url: URL) => url.protocol !== 'data:' && url.origin !== origin;

  return {
    async watch(context: BrowserContext) {
      context.on('console', (message) => {
        if (message.type() === 'error') seen.push(`Console error: ${message.text()} (${message.location().url})`);
      });
      context.on('weberror', (event) => seen.push(`Uncaught error: ${event.error().stack || event.error().message}`));
      context.on('page', (page) => page.on('websocket', (socket) => seen.push(`WebSocket to ${socket.url()}`)));
      await context.route(isForeign, (route) => {
        seen.push(`Request to ${route.request().url()}`);
        return route.abort();
      });
    },
    /** For a test that provokes an error on purpose. */
    allow: (pattern: RegExp) => void allowed.push(pattern),
    all: () => [...seen],
    unexpected: () => seen.filter((problem) => !allowed.some((pattern) => pattern.test(problem))),
  };
}

export type Problems = ReturnType<typeof watchProblems>;
