import { space, type } from "../../design";

const LEAST_LINES = 5;

export const LEAST_HEIGHT = LEAST_LINES * type.note.lineHeight + 2 * space.md;

/** Dresses pell's page as NoteView draws a note. Without `tallest` it fills its web view. */
export function pageStyle({ colors, ground, fontScale, sidePadding, tallest }) {
  const sizeOf = ({ fontSize, lineHeight, letterSpacing }) => `
    font-size: ${fontSize * fontScale}px;
    line-height: ${lineHeight * fontScale}px;
    letter-spacing: ${letterSpacing}px;`;

  // A browser carries styles along when lines are joined. None is stored, so none may show.
  return `
    html { background: ${ground}; -webkit-text-size-adjust: none; }
    .pell-content {
      ${sizeOf(type.note)}
      ${tallest ? `min-height: ${LEAST_HEIGHT}px; max-height: ${tallest}px;` : ""}
      font-family: Inter, system-ui, sans-serif;
      color: ${colors.second};
      caret-color: ${colors.text};
      padding: ${space.md}px ${sidePadding}px;
      overflow-wrap: break-word;
      scrollbar-color: ${colors.edge} transparent;
      scrollbar-width: thin;
    }
    .pell-content.blank::before {
      content: attr(placeholder);
      color: ${colors.muted};
      display: block;
      height: 0;
    }
    .pell-content * { margin: 0 0 ${space.xs}px; unicode-bidi: plaintext; }
    .pell-content :is(h1, h2, h3) { ${sizeOf(type.section)} margin-top: ${space.md}px; }
    .pell-content > :first-child { margin-top: 0; }
    .pell-content :is(h1, h2, h3, b, strong) { color: ${colors.text}; font-weight: 600; }
    .pell-content :is(ul, ol) { padding-left: 1.4em; }
    .pell-content :is(b, strong, i, em) { font-size: inherit !important; unicode-bidi: normal; }
    .pell-content :is(span, font, u) { all: unset !important; }`;
}
