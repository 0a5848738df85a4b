// The lock keeps three things: the PIN's hash among the secrets, the count of wrong tries beside
// the settings, and a note in the database, so that a journal moved to a new phone opens locked.
import { SECRET_NAMES } from "../constants/secretNames";
import { asUtf8 } from "../domain/text";

const TRIES_KEY = "dayhue.pinTries";
const SALT_BYTES = 16;

const hashOf = (crypto, salt, pin) => crypto.sha256(asUtf8(salt + pin));

export async function storePin({ secrets, crypto }, pin) {
  const salt = crypto.randomHex(SALT_BYTES);
  const hash = await hashOf(crypto, salt, pin);
  await secrets.set(SECRET_NAMES.pin, JSON.stringify({ salt, hash }));
}

export async function isStoredPin({ secrets, crypto }, pin) {
  const { salt, hash } = JSON.parse(await secrets.get(SECRET_NAMES.pin));
  return (await hashOf(crypto, salt, pin)) === hash;
}

export const hasStoredPin = async ({ secrets }) => (await secrets.get(SECRET_NAMES.pin)) !== null;

export const removePin = ({ secrets }) => secrets.remove(SECRET_NAMES.pin);

export const readWrongTries = async ({ keyValue }) =>
  JSON.parse(await keyValue.getItem(TRIES_KEY)) ?? 0;

export const writeWrongTries = ({ keyValue }, count) =>
  keyValue.setItem(TRIES_KEY, JSON.stringify(count));

export const readLockNote = async (db) =>
  (await db.first("SELECT value FROM facts WHERE name = 'locked'")) !== null;

export const writeLockNote = (tx, isOn) =>
  tx.run(
    isOn
      ? "INSERT INTO facts (name, value) VALUES ('locked', 'true') ON CONFLICT DO NOTHING"
      : "DELETE FROM facts WHERE name = 'locked'",
  );
