// The frame is quiet, so that the colour is the person's days. Moods and accents are constants.
const dark = {
  page: "#0E0E10",
  card: "#212123",
  cardEdge: "#212123",
  well: "#2F2F32",
  raised: "#0E0E10",
  edge: "#6E6E6E",
  text: "#F5F5F4",
  second: "#B9B9BB",
  muted: "#9A9A9F",
  main: "#EDEDEC",
  onMain: "#17171A",
  danger: "#E08585",
  scrim: "#000000A6",
  systemAccent: "#5B8DEF",
};

const light = {
  page: "#F6F6F6",
  card: "#FFFFFF",
  cardEdge: "#ECECEC",
  well: "#ECECEC",
  raised: "#FFFFFF",
  edge: "#8E8E8E",
  text: "#17171A",
  second: "#4B4B4F",
  muted: "#68686D",
  main: "#17171A",
  onMain: "#FFFFFF",
  danger: "#B5484C",
  scrim: "#17171A66",
  systemAccent: "#3566C9",
};

export const THEMES = {
  dark: { scheme: "dark", colors: dark },
  light: { scheme: "light", colors: light },
};

export const MAP_COLORS = {
  dark: { land: "#323236", water: "#17202B", border: "#77777C" },
  light: { land: "#F4F3EF", water: "#CCDCEA", border: "#A8A8AC" },
};

/** For a mark that lies on a photo, in either theme. */
export const ON_PHOTO = { ground: "#000000A6", ink: "#FFFFFF" };

/** A six-digit colour at an opacity from 0 to 1. */
export const faded = (color, opacity) =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, "0");

/** Black or white, whichever reads better on a colour that a person or a file chose. */
export function inkOn(color) {
  const [red, green, blue] = [1, 3, 5].map(
    (at) => (parseInt(color.slice(at, at + 2), 16) / 255) ** 2.2,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue > 0.18 ? "#000000" : "#FFFFFF";
}
