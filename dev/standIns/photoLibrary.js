import { takenAtOf } from "../../domain/photos/picture";
import { controls } from "../controls";
import { chooseFiles } from "./fileChooser";
import { cacheBlob } from "./images";

const EXIF_BYTES = 65_536;

async function pictureOf(file) {
  // EXIF holds its times as plain text near the start of the file.
  const head = await file.slice(0, EXIF_BYTES).text();
  const exif = { DateTimeOriginal: head.match(/\d{4}:\d\d:\d\d \d\d:\d\d:\d\d/g)?.at(-1) };
  const copy = new Blob([await file.arrayBuffer()]);
  return { uri: await cacheBlob(copy), name: file.name, takenAt: takenAtOf(exif) };
}

export const photoLibrary = {
  requestAccess: async () => controls.getState().library === "granted",
  pick: async () =>
    Promise.all((await chooseFiles({ accept: "image/*", multiple: true })).map(pictureOf)),
  recover: async () => [],
};
