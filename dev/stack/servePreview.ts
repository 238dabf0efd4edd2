import { once } from 'node:events';
import net from 'node:net';
import { fileURLToPath } from 'node:url';
import {
  build,
  createServer,
  preview,
  type Plugin,
  type PreviewServer,
  type ViteDevServer,
} from 'vite';
import { OperatorError } from '../../server/src/OperatorError.ts';
import type { CaughtMail } from '../mailCatcher.ts';

const fromHere = (path: string) =>
  fileURLToPath(new URL(path, import.meta.url));

const configFile = fromHere('../preview/vite.config.ts');

/** One for each port, because two Vite servers spoil a shared cache. */
export const previewCacheDir = (port: number) =>
  fromHere(`../../node_modules/.vite/preview-${port}`);

interface PreviewOptions {
  host: string;
  port: number;
  /** From `buildPreview`. Without it the source is served, with hot reload. */
  buildDir?: string;
  apiUrl: string;
  issuerUrl: string;
  inbox: CaughtMail[];
}

function serveInbox(inbox: CaughtMail[]): Plugin {
  function addRoute({ middlewares }: PreviewServer | ViteDevServer) {
    middlewares.use('/inbox', (_request, response) => {
      response.setHeader('content-type', 'application/json');
      response.end(JSON.stringify(inbox));
    });
  }
  return {
    name: 'inbox',
    configureServer: addRoute,
    configurePreviewServer: addRoute,
  };
}

const forward = (prefix: string, target: string) => ({
  [`${prefix}/`]: {
    target,
    rewrite: (path: string) => path.slice(prefix.length),
  },
});

/** Vite finds out only once it has work under way, and then prints pages. */
async function refuseTakenPort(host: string, port: number) {
  const probe = net.createServer().listen(port, host);
  await once(probe, 'listening').catch(() => {
    throw new OperatorError(
      `Port ${port} is taken. Stop what uses it, or set PREVIEW_PORT to another.`,
    );
  });
  await once(probe.close(), 'close');
}

export const buildPreview = (outDir: string) =>
  build({ configFile, build: { outDir, emptyOutDir: true } });

/** Serves the pages, and puts the API, the issuer and the inbox on their origin. */
export async function servePreview(options: PreviewOptions) {
  const { host, port, buildDir, apiUrl, issuerUrl } = options;
  const config = { configFile, plugins: [serveInbox(options.inbox)] };
  const proxy = {
    ...forward('/api', apiUrl),
    ...forward('/issuer', issuerUrl),
  };
  const address = { host, port, strictPort: true, proxy };
  await refuseTakenPort(host, port);
  const server = buildDir
    ? await preview({
        ...config,
        preview: address,
        build: { outDir: buildDir },
      })
    : await createServer({
        ...config,
        server: address,
        cacheDir: previewCacheDir(port),
      }).then(created => created.listen());
  const { local, network } = server.resolvedUrls!;
  return {
    url: new URL([...local, ...network][0]!).origin,
    close: () => server.close(),
  };
}
