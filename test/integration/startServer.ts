import { type ServerProcess, spawnServer } from './serverProcess';

declare global {
  var apiServer: ServerProcess;
}

/** Starts the server that the integration tests share, and publishes its address as TEST_API_URL. */
export default async function startServer() {
  globalThis.apiServer = await spawnServer('jest', 2);
  process.env.TEST_API_URL = apiServer.apiUrl;
}
