const LASTING_PORTS = ["files", "imageCache", "keyValue", "notifier", "secrets", "sqlite"];
const isSpelling = (method) => method.endsWith("Uri");

/**
 * A phone whose app can be killed. `killAt(step, work)` lets that many calls reach the phone, and
 * no later call ever returns, so no clean-up runs. It resolves to whether the work got through.
 */
export function killable(phone) {
  const connections = new Set();
  let stepsLeft = Infinity;
  let onDeath;

  const mortal = (port) => {
    const step =
      (call) =>
      (...args) =>
        stepsLeft-- > 0 ? call(...args) : new Promise(() => onDeath());
    const methods = Object.entries(port).filter(
      ([name, call]) => typeof call === "function" && !isSpelling(name),
    );
    return { ...port, ...Object.fromEntries(methods.map(([name, call]) => [name, step(call)])) };
  };

  async function open() {
    const connection = await phone.sqlite.open();
    connections.add(connection);
    const close = async () => connections.delete(connection) && connection.close();
    return mortal({ ...connection, close });
  }

  const living = { ...phone, sqlite: { ...phone.sqlite, open } };
  const ports = LASTING_PORTS.map((name) => [name, mortal(living[name])]);

  return {
    ports: { ...phone, ...Object.fromEntries(ports) },
    async killAt(step, work) {
      stepsLeft = step;
      const death = new Promise((resolve) => (onDeath = () => resolve(false)));
      const gotThrough = await Promise.race([work().then(() => true), death]);
      // The system closes a dead app's files, and SQLite takes back what was not committed.
      for (const connection of connections) await connection.close();
      return gotThrough;
    },
  };
}
