const INK = "#17171A";

/** The ten steps, the same in both themes. `ink` is the colour of text on `color`. */
export const MOODS = [
  { rating: 1, word: "Awful", color: "#C22630", ink: "#FFFFFF" },
  { rating: 2, word: "Very hard", color: "#E7503E", ink: INK },
  { rating: 3, word: "Hard", color: "#F5793A", ink: INK },
  { rating: 4, word: "Low", color: "#FAA038", ink: INK },
  { rating: 5, word: "So-so", color: "#FBCA39", ink: INK },
  { rating: 6, word: "Okay", color: "#EDDF48", ink: INK },
  { rating: 7, word: "Good", color: "#B5D84A", ink: INK },
  { rating: 8, word: "Really good", color: "#79CB5A", ink: INK },
  { rating: 9, word: "Great", color: "#36B767", ink: INK },
  { rating: 10, word: "Wonderful", color: "#009D6D", ink: INK },
];

/** The step for a rating, or the nearest one for an average. */
export const moodOf = (rating) => MOODS[Math.round(rating) - 1];

/** Null for a day that is not rated. */
export const colorOfRating = (rating) => (rating ? moodOf(rating).color : null);

/** "7 · Good". */
export const ratingText = (rating) => `${rating} · ${moodOf(rating).word}`;

export const spokenRating = (rating) =>
  rating ? `${rating} of 10, ${moodOf(rating).word}` : "not rated";
