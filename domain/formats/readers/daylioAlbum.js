import { writtenAt } from "../importing/entries";
import { asList, asNumber, asText, indexById } from "../importing/loose";
import { idFromName } from "../importing/names";
import { fileNameOf } from "../zipReader";

const VOICE_MEMO = 2;

/** Gathers the photos of a Daylio backup's entries. A picture's file is named by its checksum. */
export function createAlbum(backup, members = [], { findings }) {
  const assets = indexById(backup.assets);
  const membersByName = new Map(members.map((member) => [fileNameOf(member), member]));
  const [photos, files] = [[], new Map()];

  function addAsset({ type, checksum } = {}, { date, time }) {
    const name = asText(checksum);
    if (asNumber(type) === VOICE_MEMO) {
      return findings.leaveOut(`Voice memo of ${date}`, "Dayhue keeps no sound.");
    }
    if (!name || !membersByName.has(name)) return findings.leaveOutPhoto(date);
    const id = `${date}-${idFromName(name)}`;
    if (files.has(id)) return;
    files.set(id, membersByName.get(name));
    // Its size is known once the picture has been stored.
    photos.push({ id, entryDate: date, width: 0, height: 0, createdAt: writtenAt({ date, time }) });
  }

  return {
    photos,
    fileOf: ({ id }) => files.get(id),
    add(entry, wallClock) {
      for (const id of asList(entry.assets)) addAsset(assets.get(asText(id)), wallClock);
    },
  };
}
