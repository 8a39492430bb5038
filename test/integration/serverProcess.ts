import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;

/** Starts the real server on a new database, whose name ends in namespace. */
export async function spawnServer(namespace: string, portOffset: number) {
  const port = Number(process.env.TEST_PORT ?? 8100) + portOffset;
  const command = `run python -m dev serve --namespace ${namespace} --port ${port}`;
  const child = spawn('poetry', command.split(' '), {
    cwd: 'server',
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const apiUrl = `http://127.0.0.1:${port}`;
  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost/linnet');
  databaseUrl.pathname += `_${namespace}`;

  while (!(await fetch(`${apiUrl}/health`).catch(() => null))) {
    if (child.exitCode !== null) throw new Error(`Server exited: code=${child.exitCode}`);
    await sleep(200);
  }
  return {
    apiUrl,
    databaseUrl: databaseUrl.href,
    async stop() {
      child.kill();
      await once(child, 'exit');
    },
  };
}
