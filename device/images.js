import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

async function rendered(context) {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

export const images = {
  /** Decodes any image that the phone can read, turned upright. It must be released. */
  async open(uri) {
    const image = await rendered(ImageManipulator.manipulate(uri));
    return {
      width: image.width,
      height: image.height,
      /** Writes the pixels alone, with no tags, and resolves to the new file's URI in the cache. */
      async saveAsJpeg(size, quality) {
        const resized = await rendered(ImageManipulator.manipulate(image).resize(size));
        try {
          return (await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
        } finally {
          resized.release();
        }
      },
      release: () => image.release(),
    };
  },
};
