/** Looks before it requests: on Android any request pauses the app, and flashes the lock's cover. */
export const obtainPermission = async (read, request) =>
  (await read()).granted || (await request()).granted;
