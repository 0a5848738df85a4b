// The app's side of the calls. It is the only file of the server that runs on a phone.
import { PhotoStoreError, definePhotoStore } from "../backup/photoStore";

const REASONS = {
  400: "refused",
  401: "denied",
  409: "refused",
  413: "refused",
  415: "refused",
  429: "busy",
  507: "full",
};
const LONGEST_WAIT = 86_400_000;

/** For a release: photos and keys travel over https, or there is no backup. */
export const createSecurePhotoStore = (address) =>
  address?.startsWith("https://") ? createHttpPhotoStore(address) : null;

export function createHttpPhotoStore(address) {
  const root = `${address.replace(/\/+$/, "")}/photos`;

  async function call(method, path, { installId, key, signal }, { headers, body, reasons } = {}) {
    const response = await fetch(`${root}/${installId}${path}`, {
      method,
      headers: { Authorization: `Bearer ${key}`, ...headers },
      body,
      signal,
      credentials: "omit",
      redirect: "error",
    });
    if (response.status === (method === "DELETE" ? 204 : 200)) return response;
    const reason = { ...REASONS, ...reasons }[response.status] ?? "unreachable";
    throw new PhotoStoreError(reason, { retryAfter: waitAskedBy(response) });
  }

  return definePhotoStore({
    async upload({ photoId, entryDate, bytes, ...install }) {
      const headers = {
        "Content-Type": "image/jpeg",
        ...(entryDate && { "Entry-Date": entryDate }),
      };
      const put = (reasons) =>
        call("PUT", `/${photoId}`, install, { headers, body: bytes, reasons });
      // The server never overwrites, but a photo that was restored from a file can have new bytes.
      const response = await put({ 409: "taken" }).catch(async (error) => {
        if (error.reason !== "taken") throw error;
        await call("DELETE", `/${photoId}`, install);
        return put();
      });
      const { remoteKey } = await response.json();
      if (typeof remoteKey !== "string") throw new PhotoStoreError("unreachable");
      return { remoteKey };
    },
    async list({ after, ...install }) {
      return (await call("GET", after ? `?after=${after}` : "", install)).json();
    },
    async download({ photoId, ...install }) {
      const response = await call("GET", `/${photoId}`, install, { reasons: { 404: "absent" } });
      return new Uint8Array(await response.arrayBuffer());
    },
    async deletePhoto({ photoId, ...install }) {
      await call("DELETE", `/${photoId}`, install);
    },
    async deleteByPrefix(install) {
      await call("DELETE", "", install);
    },
  });
}

/** Retry-After holds seconds, or from some proxies a date. */
function waitAskedBy({ headers }) {
  const value = headers.get("Retry-After") ?? "0";
  const wait = /^\d+$/.test(value) ? value * 1000 : Date.parse(value) - Date.now();
  return wait > 0 ? Math.min(wait, LONGEST_WAIT) : 0;
}
