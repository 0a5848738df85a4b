import { Asset } from "expo-asset";
import { FramedEditor } from "./FramedEditor";

/** Wrapped as on a phone, so that pell loads with the first note. */
export const RichEditor = (props) => <FramedEditor {...props} />;

export const webFonts = { urlOf: async (fontFile) => Asset.fromModule(fontFile).uri };
