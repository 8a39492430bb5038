export default async function stopServer() {
  await apiServer.stop();
}
