import { once } from 'node:events';

export default async function stopServer() {
  apiServer.kill();
  await once(apiServer, 'exit');
}
