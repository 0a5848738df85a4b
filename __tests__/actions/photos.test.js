import { createHash } from "node:crypto";
import { eraseEntry } from "../../actions/eraseEntry";
import { addPhotos, removePhoto } from "../../actions/photos";
import { followPhotoFiles, pickPictures } from "../../actions/photoUpkeep";
import { ALL_TIME } from "../../domain/periods";
import { entryQuery } from "../../storage/entries";
import { photosQuery, putPhotos } from "../../storage/photos";
import { openTestJournal, restart, stored } from "../../test/journal";
import { aPhoto, anEntry } from "../../test/records";

const DATE = "2025-03-05";
const LARGE = JSON.stringify({ width: 4032, height: 3024 });
const SMALL = JSON.stringify({ width: 640, height: 480 });

async function aPicture({ ports: { files } }, name, content, takenAt = null) {
  await files.write(files.cacheUri(name), content);
  return { uri: files.cacheUri(name), name, takenAt };
}

const photosIn = (journal) => stored(journal, photosQuery(ALL_TIME));
const keptFiles = ({ ports: { files } }) => files.list(files.documentUri("photos"));
const cachedFiles = ({ ports: { files } }) => files.list(files.cacheUri(""));

afterEach(() => jest.useRealTimers());

test("a photo is the journal’s own copy, in a draft, and nothing stays in the cache", async () => {
  const journal = await openTestJournal();
  const { files } = journal.ports;
  await addPhotos(journal, DATE, [await aPicture(journal, "a.heic", LARGE, "2025-03-05T14:05:00")]);

  const [photo] = await photosIn(journal);
  expect(photo).toMatchObject({
    entryDate: DATE,
    localUri: `photos/${photo.id}.jpg`,
    width: 2048,
    height: 1536,
    takenAt: "2025-03-05T14:05:00",
    contentHash: createHash("sha256").update(LARGE).digest("hex"),
    backupState: "none",
  });
  const kept = await files.read(files.documentUri(photo.localUri));
  expect(JSON.parse(Buffer.from(kept))).toEqual({ width: 2048, height: 1536, quality: 0.8 });
  expect(await cachedFiles(journal)).toEqual([]);
  expect(await stored(journal, entryQuery(DATE))).toMatchObject({ status: "draft", photoCount: 1 });
});

test("with backup on, a photo starts as pending", async () => {
  const journal = await openTestJournal();
  await journal.settings.update({ photoBackup: true });
  await addPhotos(journal, DATE, [await aPicture(journal, "a.jpg", SMALL)]);

  expect(await photosIn(journal)).toMatchObject([{ backupState: "pending" }]);
});

test("an unreadable or repeated picture is named, and the others arrive in order", async () => {
  const journal = await openTestJournal();
  const leftOut = await addPhotos(journal, DATE, [
    await aPicture(journal, "first.jpg", SMALL),
    await aPicture(journal, "broken.jpg", "not an image"),
    { uri: journal.ports.files.cacheUri("gone.jpg"), name: "gone.jpg" },
    await aPicture(journal, "again.jpg", SMALL),
    await aPicture(journal, "last.jpg", LARGE),
  ]);

  expect(leftOut).toEqual([
    { name: "broken.jpg", reason: "unreadable" },
    { name: "gone.jpg", reason: "unreadable" },
    { name: "again.jpg", reason: "repeated" },
  ]);
  expect(await photosIn(journal)).toMatchObject([{ width: 640 }, { width: 2048 }]);
  expect(await keptFiles(journal)).toHaveLength(2);
});

test("a day takes 50 photos, and says which did not fit", async () => {
  const photos = Array.from({ length: 49 }, () => aPhoto(DATE));
  const journal = await openTestJournal({ records: { entries: [anEntry(DATE)], photos } });
  const pictures = [await aPicture(journal, "50", SMALL), await aPicture(journal, "51", LARGE)];

  expect(await addPhotos(journal, DATE, pictures)).toEqual([{ name: "51", reason: "noRoom" }]);
  expect(await photosIn(journal)).toHaveLength(50);
});

test("stopping keeps what has arrived, and clears away the rest", async () => {
  const journal = await openTestJournal();
  const pictures = [await aPicture(journal, "a", SMALL), await aPicture(journal, "b", LARGE)];
  const stopping = new AbortController();
  const options = { signal: stopping.signal, onProgress: () => stopping.abort() };
  await addPhotos(journal, DATE, pictures, options);

  expect(await photosIn(journal)).toMatchObject([{ width: 640 }]);
  expect(await cachedFiles(journal)).toEqual([]);
});

test("photos on their way in do not bring a deleted entry back", async () => {
  const journal = await openTestJournal();
  const pictures = [await aPicture(journal, "a", SMALL), await aPicture(journal, "b", LARGE)];
  let erasing;
  const onProgress = (done) => done === 1 && (erasing = eraseEntry(journal, DATE));

  await expect(addPhotos(journal, DATE, pictures, { onProgress })).rejects.toThrow("was deleted");
  await erasing;
  expect((await stored(journal, entryQuery(DATE))).id).toBeNull();
  expect(await keptFiles(journal)).toEqual([]);
});

test("a failed write leaves no file behind", async () => {
  const journal = await openTestJournal();
  journal.ports.sqlite.failOnce(/INSERT INTO photos/);

  const adding = addPhotos(journal, DATE, [await aPicture(journal, "a.jpg", SMALL)]);
  await expect(adding).rejects.toThrow("disk is full");
  expect([...(await keptFiles(journal)), ...(await cachedFiles(journal))]).toEqual([]);
});

test("a photo’s file goes with its row, and never without it", async () => {
  const journal = await openTestJournal();
  await addPhotos(journal, DATE, [await aPicture(journal, "a.jpg", SMALL)]);
  const [photo] = await photosIn(journal);

  journal.ports.sqlite.failOnce(/DELETE FROM photos/);
  await expect(removePhoto(journal, photo)).rejects.toThrow("disk is full");
  expect(await keptFiles(journal)).toEqual([`${photo.id}.jpg`]);

  await removePhoto(journal, photo);
  expect(await photosIn(journal)).toEqual([]);
  expect(await keptFiles(journal)).toEqual([]);
});

test("photos picked while Android had closed the app reach their own day", async () => {
  const journal = await openTestJournal();
  const picture = await aPicture(journal, "a.jpg", SMALL);
  await new Promise((opened) => {
    const pick = () => new Promise(() => opened());
    journal.ports.photoLibrary = { pick, recover: async () => [picture] };
    pickPictures(journal, DATE);
  });

  const started = await restart(journal, [followPhotoFiles]);
  expect(await photosIn(await restart(started))).toMatchObject([{ entryDate: DATE, width: 640 }]);
});

test("a stray file is swept up, but not one whose row came later", async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
  const followers = [followPhotoFiles];
  const first = await openTestJournal({ followers, records: { entries: [anEntry(DATE)] } });
  const { files } = first.ports;
  const restored = aPhoto(DATE, { missing: false });
  await files.write(files.documentUri("photos/stray.jpg"), SMALL);
  await files.write(files.documentUri(restored.localUri), SMALL);
  jest.advanceTimersByTime(5000);

  const second = await restart(first);
  await second.database.write((tx) => putPhotos(tx, [restored]));
  await (await restart(second, followers)).close();
  expect(await keptFiles(first)).toEqual([`${restored.id}.jpg`]);
});
