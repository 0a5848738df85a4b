import { randomUUID } from "node:crypto";

/** Here an image file is JSON that gives its size. The browser tests use real ones. */
export const createImages = (files) => ({
  async open(uri) {
    const { width, height } = JSON.parse(Buffer.from(await files.read(uri)));
    return {
      width,
      height,
      async saveAsJpeg(size, quality) {
        const savedUri = files.cacheUri(randomUUID());
        await files.write(savedUri, JSON.stringify({ ...size, quality }));
        return savedUri;
      },
      release() {},
    };
  },
});
