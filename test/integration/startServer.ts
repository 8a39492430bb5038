import { type ChildProcess, spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

declare global {
  var apiServer: ChildProcess;
}

const API_PORT = Number(process.env.TEST_PORT ?? 8100) + 2;

/** Starts the real server on a database of its own, and publishes its address as TEST_API_URL. */
export default async function startServer() {
  const command = `run python -m dev serve --namespace jest --port ${API_PORT}`;
  globalThis.apiServer = spawn('poetry', command.split(' '), {
    cwd: 'server',
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  process.env.TEST_API_URL = `http://127.0.0.1:${API_PORT}`;

  while (!(await fetch(`${process.env.TEST_API_URL}/health`).catch(() => null))) {
    if (apiServer.exitCode !== null) throw new Error(`Server exited: code=${apiServer.exitCode}`);
    await sleep(200);
  }
}
