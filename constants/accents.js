/** The colours of habits and tags. Red to green is kept for mood. */
export const ACCENTS = {
  Blue: "#5B8DEF",
  Teal: "#2FA8C2",
  Violet: "#9D7BEF",
  Pink: "#D96BB1",
  Indigo: "#7078E6",
  Sky: "#3D9BE0",
  Orchid: "#BD6FDB",
  Slate: "#7C8BA1",
};

const COLORS = Object.values(ACCENTS);

/** Hands the colours out in turn, so that neighbours differ. */
export const accentAt = (index) => COLORS[index % COLORS.length];
