import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';

type PreviewServer = { url: string; stop: () => void };

const BUNDLE_PATH = '/dev/index.bundle?platform=web&dev=true&lazy=true';
const STARTUP_ATTEMPT_COUNT = 240;
const ATTEMPT_INTERVAL_MS = 500;

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function waitForBundle(url: string): Promise<void> {
  for (let attempt = 0; attempt < STARTUP_ATTEMPT_COUNT; attempt++) {
    const response = await fetch(url).catch(() => null);
    const body = await response?.text();
    if (response?.ok) {
      return;
    }
    if (response) {
      throw new Error(`Bundling failed with status ${response.status}: ${body?.slice(0, 2000)}`);
    }
    await setTimeout(ATTEMPT_INTERVAL_MS);
  }
  throw new Error(`The dev server at ${url} did not respond`);
}

/** Starts a dev server on a free port, unless PREVIEW_URL names one that is running. */
export async function startPreviewServer(bundlePath = BUNDLE_PATH): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) {
    await waitForBundle(process.env.PREVIEW_URL + bundlePath);
    return { url: process.env.PREVIEW_URL, stop() {} };
  }
  const port = await findFreePort();
  const child = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--offline', '--port', String(port)],
    {
      env: { ...process.env, CI: '1' },
      stdio: 'ignore',
    },
  );
  const server = { url: `http://localhost:${port}`, stop: () => void child.kill() };
  process.once('exit', server.stop);
  child.unref();
  await waitForBundle(server.url + bundlePath);
  return server;
}
