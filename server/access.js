// Who may call, and how often. Both are settled before a body is read.
import ipaddr from "ipaddr.js";
import { createHash, timingSafeEqual } from "node:crypto";
import { Refusal } from "./refusals.js";

const BEARER = /^Bearer ([0-9a-f]{64})$/i;

// The count lives in the database, so that any number of servers share one limit.
const ADMIT = `
  INSERT INTO callers AS old VALUES ($1, 1, now() + make_interval(secs => $2))
  ON CONFLICT (address) DO UPDATE SET
    calls = CASE WHEN old.resets_at > now() THEN old.calls + 1 ELSE 1 END,
    resets_at = CASE WHEN old.resets_at > now() THEN old.resets_at ELSE excluded.resets_at END
  RETURNING
    calls,
    ceil(extract(epoch FROM resets_at - now()))::integer AS "secondsLeft",
    (SELECT coalesce(key_hash, '') FROM installs WHERE id = $3) AS "storedHash"`;

/**
 * Counts the call, and refuses a wrong key. Resolves to the caller's `keyHash`, null with no key,
 * and the install's `standing`: "unknown", "keyless", or "own" when the key is its key.
 */
export async function admit(database, rate, { ip, authorization, installId }) {
  const [{ calls, secondsLeft, storedHash }] = await database.rows("admit", ADMIT, [
    networkOf(ip),
    rate.windowSeconds,
    installId,
  ]);
  if (calls > rate.limit) throw new Refusal(429, { retryAfter: secondsLeft });

  const keyHash = authorization === undefined ? null : hashOf(authorization);
  if (storedHash === null) return { keyHash, standing: "unknown" };
  if (storedHash.length === 0) return { keyHash, standing: "keyless" };
  if (keyHash && timingSafeEqual(keyHash, storedHash)) return { keyHash, standing: "own" };
  throw new Refusal(401);
}

export const forgetPastCallers = (database) =>
  database.rows("forgetPastCallers", "DELETE FROM callers WHERE resets_at < now()");

function hashOf(authorization) {
  const [, key] = BEARER.exec(authorization) ?? [];
  if (!key) throw new Refusal(401);
  return createHash("sha256").update(key.toLowerCase()).digest();
}

/** One IPv6 customer has a whole /64 to call from. A caller that has hung up has no address. */
function networkOf(ip) {
  if (!ipaddr.isValid(ip)) return "unknown";
  const address = ipaddr.process(ip);
  return address.kind() === "ipv4" ? address.toString() : address.parts.slice(0, 4).join(":");
}
