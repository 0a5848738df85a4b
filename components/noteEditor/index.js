export { FullScreenNote } from "./FullScreenNote";
export { NoteCard } from "./NoteCard";
