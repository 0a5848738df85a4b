import { randomUUID } from "node:crypto";
import { anInstall, anUpload, listAll } from "./backup";

/** What every PhotoStore must do. */
export function testPhotoStore(createStore) {
  let store, install, photo;
  beforeEach(async () => {
    [store, install, photo] = [createStore(), anInstall(), anUpload()];
    await store.upload({ ...install, ...photo });
  });
  const idsOf = async (owner) => (await listAll(store, owner)).map(({ id }) => id);

  test("a photo comes back byte for byte, with its day", async () => {
    expect([...(await store.download({ ...install, ...photo }))]).toEqual([...photo.bytes]);
    expect(await listAll(store, install)).toEqual([{ id: photo.photoId, entryDate: "2025-03-03" }]);
  });

  test("repeating an upload gives the same key and changes nothing", async () => {
    expect(await store.upload({ ...install, ...photo })).toEqual({
      remoteKey: `${install.installId}/${photo.photoId}`,
    });
    expect(await idsOf(install)).toEqual([photo.photoId]);
  });

  test("a photo whose file has changed comes back as it was last uploaded", async () => {
    const changed = { ...install, ...anUpload({ photoId: photo.photoId }) };
    await store.upload(changed);
    expect([...(await store.download(changed))]).toEqual([...changed.bytes]);
  });

  test("a long list comes in pages, with each photo once", async () => {
    const more = Array.from({ length: 1000 }, () => anUpload());
    for (const one of more) await store.upload({ ...install, ...one });
    expect((await store.list(install)).next).not.toBeNull();
    expect(await idsOf(install)).toEqual([photo, ...more].map(({ photoId }) => photoId).sort());
  });

  test("one copy can be deleted, twice over, and is then absent", async () => {
    const kept = anUpload();
    await store.upload({ ...install, ...kept });
    await store.deletePhoto({ ...install, ...photo });
    await store.deletePhoto({ ...install, ...photo });
    expect(await idsOf(install)).toEqual([kept.photoId]);
    await expect(store.download({ ...install, ...photo })).rejects.toMatchObject({
      reason: "absent",
    });
  });

  test("deleting by prefix empties that install alone, and needs nothing to be there", async () => {
    const other = anInstall();
    await store.upload({ ...other, ...photo });
    await store.deleteByPrefix(install);
    await store.deleteByPrefix(anInstall());
    expect(await idsOf(install)).toEqual([]);
    expect(await idsOf(other)).toEqual([photo.photoId]);
  });

  test.each(["upload", "list", "download", "deletePhoto", "deleteByPrefix"])(
    "%s is denied to another install's key",
    async (call) => {
      const other = anInstall();
      await store.upload({ ...other, ...anUpload() });
      await expect(store[call]({ ...install, ...photo, key: other.key })).rejects.toMatchObject({
        reason: "denied",
      });
      expect(await idsOf(install)).toEqual([photo.photoId]);
    },
  );

  test("a photo's id opens nothing from another install", async () => {
    const other = { ...anInstall(), photoId: photo.photoId };
    await store.upload({ ...other, ...anUpload() });
    await expect(store.download(other)).rejects.toMatchObject({ reason: "absent" });
    await store.deletePhoto(other);
    expect(await idsOf(install)).toEqual([photo.photoId]);
  });

  test("what is no JPEG is refused", async () => {
    const text = { photoId: randomUUID(), bytes: new TextEncoder().encode("<html>") };
    await expect(store.upload({ ...install, ...text })).rejects.toMatchObject({
      reason: "refused",
    });
  });
}
