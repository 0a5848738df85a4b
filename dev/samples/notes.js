const OPENINGS = {
  low: [
    "Slept badly and it showed.",
    "A long day of small annoyances.",
    "Headache from lunch onwards.",
    "Could not get going, and stopped trying around four.",
    "Said something sharp and thought about it all evening.",
    "Rain, a late train, and no milk at home.",
  ],
  middle: [
    "An ordinary day, and that was fine.",
    "Meetings until three, then some real work.",
    "Slow start, decent finish.",
    "Errands, laundry, a long phone call.",
    "Nothing much happened. The soup was good.",
    "Worked from the café on the corner for a change.",
  ],
  high: [
    "The review took ten minutes, and <b>they said yes</b>.",
    "Lunch outside for the first time in weeks.",
    "Laughed until it hurt at dinner.",
    "Woke before the alarm and had the morning to myself.",
    "Finished the thing I had been putting off since spring.",
    "The sea was cold and <i>completely</i> worth it.",
  ],
};

const AFTERTHOUGHTS = [
  "Walked home along the river afterwards.",
  "Better after a swim.",
  "Two chapters before bed.",
  "The tomatoes are finally turning.",
  "Must remember to book the tickets.",
  "The light at six was beautiful.",
  "Tried the new bakery; would queue again.",
  "Left the phone in the other room and did not miss it.",
  "Made too much rice, as always.",
  "Early night.",
];

const HEADINGS = ["What took less effort than you feared?", "Three things from today"];
const BULLETS = [
  "Called home",
  "Fresh sheets",
  "Cleared the inbox",
  "A good peach",
  "Fixed the bike",
];

export function sampleNote(chance, rating) {
  const tone = rating <= 4 ? "low" : rating <= 7 ? "middle" : "high";
  const paragraph = `<p>${chance.oneOf(OPENINGS[tone])} ${chance.oneOf(AFTERTHOUGHTS)}</p>`;
  if (chance.happens(0.75)) return paragraph;
  const first = chance.between(0, BULLETS.length - 3);
  const bullets = BULLETS.slice(first, first + 3).map((text) => `<li>${text}</li>`);
  return `<h2>${chance.oneOf(HEADINGS)}</h2>${paragraph}<ul>${bullets.join("")}</ul>`;
}
