import { asUtf8 } from "../text";

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** The first 32 digits, grouped as a UUID is. */
export const uuidOfHex = (hex) =>
  hex.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, "$1-$2-$3-$4-$5");

/** A backup knows photos by UUID. One that came from a file with another kind of id gets its hash. */
export const copyIdOf = async (photoId, sha256) =>
  UUID.test(photoId) ? photoId : uuidOfHex(await sha256(asUtf8(photoId)));
