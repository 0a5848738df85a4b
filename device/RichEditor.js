import { RichEditor as PellEditor } from "react-native-pell-rich-editor";

/** pell's editor. Wrapped, so that it and the web view load with the first note and not at start. */
export const RichEditor = (props) => <PellEditor {...props} />;
