import { z } from "zod";
import { admit } from "./access.js";
import { withBody } from "./bodies.js";
import { deleteAllPhotos, deletePhoto, listPhotos, readPhoto, storePhoto } from "./photos.js";
import { Refusal } from "./refusals.js";

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
const NOT_A_DAY = "Entry-Date must be a day, as in 2025-03-03.";

const idSchema = z.guid("An id must be a UUID.").toLowerCase();
const callSchema = z.object({
  installId: idSchema,
  photoId: idSchema.optional(),
  after: idSchema.optional(),
  // PostgreSQL has no year 0.
  entryDate: z.iso
    .date(NOT_A_DAY)
    .refine((date) => !date.startsWith("0000"), NOT_A_DAY)
    .optional(),
});

/** Reading and pruning take a key. An install that is not known yet simply has no photos. */
function hasPhotos({ keyHash, standing }) {
  if (!keyHash || standing === "keyless") throw new Refusal(401);
  return standing === "own";
}

export async function photoRoutes(app, { database, settings }) {
  // The upload reads its own body, and the bytes say whether it is a JPEG.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("*", async () => {});

  app.decorateRequest("call", null);
  app.addHook("onRequest", async (request, reply) => {
    const { ip, headers, params, query } = request;
    reply.headers({ "Cache-Control": "no-store", "X-Content-Type-Options": "nosniff" });
    const given = { ...params, after: query.after, entryDate: headers["entry-date"] };
    const { data: call, error } = callSchema.safeParse(given);
    if (error) throw new Refusal(400, { message: error.issues[0].message });

    const caller = { ip, authorization: headers.authorization, installId: call.installId };
    request.call = { ...call, ...(await admit(database, settings.rate, caller)) };
  });

  app.put("/photos/:installId/:photoId", async ({ call, raw }) => {
    await withBody(raw, async (jpeg) => {
      if (!jpeg.subarray(0, JPEG_START.length).equals(JPEG_START)) throw new Refusal(415);
      await storePhoto(database, { ...call, jpeg }, settings.quotas);
    });
    return { remoteKey: `${call.installId}/${call.photoId}` };
  });

  app.get("/photos/:installId", async ({ call }) =>
    hasPhotos(call) ? listPhotos(database, call.installId, call.after) : { photos: [], next: null },
  );

  app.get("/photos/:installId/:photoId", async ({ call }, reply) => {
    const jpeg = hasPhotos(call) && (await readPhoto(database, call.installId, call.photoId));
    if (!jpeg) throw new Refusal(404);
    return reply.type("image/jpeg").send(jpeg);
  });

  app.delete("/photos/:installId/:photoId", async ({ call }, reply) => {
    if (hasPhotos(call)) await deletePhoto(database, call.installId, call.photoId);
    return reply.code(204).send();
  });

  app.delete("/photos/:installId", async ({ call }, reply) => {
    if (call.standing !== "unknown") await deleteAllPhotos(database, call.installId);
    return reply.code(204).send();
  });
}
