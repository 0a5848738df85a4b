// Image files for the tests to attach, and a look at what the app made of them.

export const GPS_DATUM = "WGS-84 at home";

const [TEXT, SHORT, LONG] = [2, 3, 4];

/** An EXIF directory of `[tag, type, count, value]`, where a text's value is its offset. */
function directoryOf(...tags) {
  const bytes = Buffer.alloc(6 + 12 * tags.length);
  bytes.writeUInt16LE(tags.length);
  tags.forEach(([tag, type, count, value], index) => {
    const at = 2 + 12 * index;
    bytes.writeUInt16LE(tag, at);
    bytes.writeUInt16LE(type, at + 2);
    bytes.writeUInt32LE(count, at + 4);
    bytes.writeUInt32LE(value, at + 8);
  });
  return bytes;
}

/** Orientation 6 (turn clockwise), the time of taking, and a GPS tag. */
function exifSegment() {
  const [timesAt, gpsAt, timeTextAt, datumAt] = [50, 68, 86, 106];
  const body = Buffer.concat([
    Buffer.from("Exif\0\0II*\0\x08\0\0\0"),
    directoryOf([0x0112, SHORT, 1, 6], [0x8769, LONG, 1, timesAt], [0x8825, LONG, 1, gpsAt]),
    directoryOf([0x9003, TEXT, 20, timeTextAt]),
    directoryOf([0x0012, TEXT, GPS_DATUM.length + 1, datumAt]),
    Buffer.from(`2027:01:12 09:41:00\0${GPS_DATUM}\0`),
  ]);
  return Buffer.concat([Buffer.from([0xff, 0xe1, 0, body.length + 2]), body]);
}

/** A JPEG with a white left half and a black right one. `tagged` lays it on its side. */
export async function aJpeg(page, name, { width = 640, height = 480, tagged } = {}) {
  const dataUrl = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement("canvas"), size);
      const brush = canvas.getContext("2d");
      brush.fillStyle = "white";
      brush.fillRect(0, 0, size.width / 2, size.height);
      return canvas.toDataURL("image/jpeg");
    },
    { width, height },
  );
  const plain = Buffer.from(dataUrl.split(",")[1], "base64");
  const parts = tagged ? [plain.subarray(0, 2), exifSegment(), plain.subarray(2)] : [plain];
  return { name, mimeType: "image/jpeg", buffer: Buffer.concat(parts) };
}

/** A stored file's bytes as `text`, its size, and the shade of two opposite corners. */
export const storedImage = (page, path) =>
  page.evaluate(async (localUri) => {
    const { files } = window.dayhueDev;
    const blob = new Blob([await files.read(files.documentUri(localUri))]);
    const image = await createImageBitmap(blob);
    const brush = new OffscreenCanvas(8, 8).getContext("2d");
    brush.drawImage(image, 0, 0, 8, 8);
    const shadeAt = (x, y) => (brush.getImageData(x, y, 1, 1).data[0] > 127 ? "white" : "black");
    const corners = { topRight: shadeAt(7, 0), bottomLeft: shadeAt(0, 7) };
    return { width: image.width, height: image.height, ...corners, text: await blob.text() };
  }, path);

/** The names in the photo folder and in the cache. */
export const filesOnPhone = (page) =>
  page.evaluate(async () => {
    const { files } = window.dayhueDev;
    return {
      photos: await files.list(files.documentUri("photos")),
      cache: await files.list(files.cacheUri("")),
    };
  });
