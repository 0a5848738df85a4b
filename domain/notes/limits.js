import { withThousands } from "../text";

/** In characters of text, which is some seventy pages. The editor takes no more. */
export const LONGEST_NOTE = 200_000;

export const NOTE_TOO_LONG = `A note holds up to ${withThousands(LONGEST_NOTE)} characters.`;

/** Formats within formats. A web view itself nests no deeper. */
export const DEEPEST_NESTING = 512;
