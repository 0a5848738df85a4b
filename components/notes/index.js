export { NoteView } from "./NoteView";
