import http from 'node:http';
import express, { Router } from 'express';
import type { InlineConfig, ProxyOptions } from 'vite';
import { z } from 'zod';
import { PREVIEW_ROUTES, type PreviewConfig } from '../preview/config';
import { getFunctionsUrl, getServiceUrl } from '../stackAddress';
import { readClockOffsetMs, writeClockOffsetMs } from './clockOffset';
import { startHttpServer } from './httpServer';
import { resolveProjectPath } from './paths';
import { LOOPBACK_HOST } from './ports';

/** `.web.js` selects the web builds of libraries. The app has no web variants. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const REACT_NATIVE_GLOBALS = { __DEV__: 'true', global: 'globalThis' };

const REACT_NATIVE_WEB_CONFIG: InlineConfig = {
  define: REACT_NATIVE_GLOBALS,
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: EXTENSIONS,
  },
  oxc: { jsx: { runtime: 'automatic' } },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      moduleTypes: { '.js': 'jsx' },
    },
  },
};

interface PreviewOptions extends Omit<PreviewConfig, 'clockOffsetMs'> {
  aiUrl: string;
  clockOffsetPath: string;
  cacheDirectory: string;
  watchSources: boolean;
}

function createPanelRoutes({
  address,
  chatModel,
  clockOffsetPath,
}: PreviewOptions): Router {
  const routes = Router();
  routes.get(PREVIEW_ROUTES.config, (_request, response) => {
    const clockOffsetMs = readClockOffsetMs(clockOffsetPath);
    response.json({
      address,
      chatModel,
      clockOffsetMs,
    } satisfies PreviewConfig);
  });
  routes.post(
    PREVIEW_ROUTES.clockOffset,
    express.json(),
    ({ body }, response) => {
      writeClockOffsetMs(clockOffsetPath, z.int().parse(body.offsetMs));
      response.sendStatus(204);
    },
  );
  return routes;
}

function createProxies({
  address,
  aiUrl,
}: PreviewOptions): Record<string, ProxyOptions> {
  const targets = {
    [PREVIEW_ROUTES.nudgeJob]: `${getFunctionsUrl(address)}/runNudgeJob`,
    [PREVIEW_ROUTES.push]: getServiceUrl(address, 'push'),
    [PREVIEW_ROUTES.typedSpeech]: `${aiUrl}/dev/typed-speech`,
  };
  return Object.fromEntries(
    Object.entries(targets).map(([route, target]) => [
      route,
      { target, rewrite: (path: string) => path.slice(route.length) },
    ]),
  );
}

export async function startPreviewServer(
  options: PreviewOptions,
): Promise<{ stop(): Promise<void> }> {
  const app = express().use(createPanelRoutes(options));
  const server = http.createServer(app);
  // Vite is an ES module, and this project's scripts are CommonJS.
  const { createServer } = await import('vite');
  const vite = await createServer({
    ...REACT_NATIVE_WEB_CONFIG,
    configFile: false,
    root: resolveProjectPath('dev/preview'),
    cacheDir: options.cacheDirectory,
    logLevel: 'warn',
    clearScreen: false,
    server: {
      // Outside middleware mode, Vite exits the process on SIGTERM before the stack has stopped.
      middlewareMode: true,
      hmr: { server },
      proxy: createProxies(options),
      warmup: { clientFiles: ['main.ts', 'appMain.tsx'] },
      watch: options.watchSources ? {} : null,
    },
  });
  app.use(vite.middlewares);

  const httpServer = await startHttpServer(
    server,
    LOOPBACK_HOST,
    options.address.ports.preview,
  );
  return {
    stop: async () => {
      await vite.close();
      await httpServer.stop();
    },
  };
}
