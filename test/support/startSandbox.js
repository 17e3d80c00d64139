import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';

import { getAddresses } from '../../dev/scripts/addresses';
import { PYTHON, SERVER_DIRECTORY } from '../../dev/scripts/python';

const POLL_INTERVAL_MS = 100;

async function findFreePort() {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

async function waitUntilListening(url, child) {
  while (!(await fetch(url).catch(() => null))) {
    if (child.exitCode !== null) {
      throw new Error(`The sandbox exited with code ${child.exitCode}`);
    }
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}

/** Runs the sandbox processor on a free port, and returns `{processor, stop}`. */
export async function startSandbox() {
  const port = await findFreePort();
  const dataDirectory = fs.mkdtempSync(
    path.join(os.tmpdir(), 'wasla-sandbox-'),
  );
  const child = spawn(PYTHON, ['-m', 'dev.sandbox'], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATA_DIR: dataDirectory,
      PORT_OFFSET: String(port - getAddresses(0).ports.sandbox),
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await once(child, 'spawn');
  const url = `http://127.0.0.1:${port}`;
  await waitUntilListening(url, child);

  async function stop() {
    if (child.signalCode === null) {
      child.kill();
      await once(child, 'exit');
    }
    fs.rmSync(dataDirectory, { recursive: true, force: true });
  }
  return { processor: { url, publishableKey: 'pk_sandbox' }, stop };
}
