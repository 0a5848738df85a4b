import { Refusal } from "./refusals.js";

const LARGEST_BODY = 10 * 1024 * 1024;
const MOST_SPARES = 32;

// A body waits for its commit long enough to count as old, and only a full garbage collection
// frees those. With a new buffer for each, collecting took more time than all the rest of an upload.
const spares = [];

/** Reads the request's body for `work`, which must not keep it: the next call overwrites it. */
export async function withBody(request, work) {
  if (request.headers["content-length"] > LARGEST_BODY) throw new Refusal(413);
  let buffer = spares.pop() ?? Buffer.alloc(0);
  let length = 0;
  try {
    for await (const chunk of request.iterator({ destroyOnReturn: false })) {
      const needed = length + chunk.length;
      if (needed > LARGEST_BODY) throw new Refusal(413);
      if (needed > buffer.length) {
        buffer = Buffer.concat([buffer], Math.min(2 * needed, LARGEST_BODY));
      }
      length += chunk.copy(buffer, length);
    }
    return await work(buffer.subarray(0, length));
  } catch (error) {
    throw error === request.errored
      ? new Refusal(400, { message: "The photo was cut off." })
      : error;
  } finally {
    if (spares.length < MOST_SPARES) spares.push(buffer);
    // A caller that is still sending would not read its refusal.
    request.resume();
  }
}
