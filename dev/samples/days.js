import { accentAt } from "../../constants/accents";
import { toDate, weekdayOf } from "../../domain/days";
import { daysIn } from "../../domain/periods";
import { photoPathOf } from "../../domain/photos/paths";
import { LANDSCAPE } from "./landscapes";
import { sampleNote } from "./notes";

// How often a tag is used on a working day and at the weekend, and what it adds to the mood.
const TAGS = [
  { name: "work", often: [0.55, 0.03], lift: -0.4 },
  { name: "friends", often: [0.1, 0.4], lift: 1.3 },
  { name: "poor sleep", often: [0.14, 0.08], lift: -1.6 },
  { name: "family", often: [0.08, 0.35], lift: 0.5 },
  { name: "outdoors", often: [0.08, 0.35], lift: 0.3 },
  { name: "cooking", often: [0.12, 0.2], lift: 0 },
  { name: "film", often: [0.06, 0.15], lift: 0 },
  { name: "café", often: [0.08, 0.15], lift: 0 },
];

const PLACES = [
  { name: "Home", lat: 38.7223, lng: -9.1393, manual: false },
  { name: "Office", lat: 38.7369, lng: -9.1427, manual: false },
  { name: "Riverside, Lisbon", lat: 38.6979, lng: -9.1784, manual: false },
  { name: "Porto", lat: 41.1496, lng: -8.611, manual: false },
  { name: "The allotment", lat: 0, lng: 0, manual: true },
];

export function sampleDays(chance, range, liftOn) {
  const tags = TAGS.map((tag, index) => ({ ...tag, id: chance.id(), color: accentAt(index) }));
  const locations = PLACES.map((place) => ({ id: chance.id(), ...place }));
  let drift = 0;

  const entries = daysIn(range).map((day) => {
    const date = toDate(day);
    const weekend = Number(weekdayOf(day) % 6 === 0);
    const used = tags.filter(({ often }) => chance.happens(often[weekend]));
    const season = -0.5 * Math.cos((2 * Math.PI * day) / 365.25);
    drift = 0.45 * drift + chance.bell();
    const mood = used.reduce(
      (sum, { lift }) => sum + lift,
      5.7 + 0.5 * weekend + season + drift + liftOn(day),
    );
    const isKept = chance.happens(0.93);
    const rating = isKept ? Math.min(10, Math.max(1, Math.round(mood))) : null;
    const places = weekend
      ? locations.filter(({ name }) => name !== "Office")
      : locations.slice(0, 3);

    return {
      id: chance.id(),
      date,
      rating,
      noteHtml: isKept && chance.happens(0.65) ? sampleNote(chance, rating) : "",
      promptId: null,
      tagIds: isKept ? used.map(({ id }) => id) : [],
      locationId: isKept && chance.happens(0.45) ? chance.oneOf(places).id : null,
      bookmarked: rating >= 8 && chance.happens(0.15),
      status: isKept ? "complete" : "draft",
      createdAt: `${date}T19:00:00.000Z`,
      updatedAt: `${date}T21:00:00.000Z`,
    };
  });
  return { entries, locations, tags: tags.map(({ id, name, color }) => ({ id, name, color })) };
}

export function samplePhotos(chance, entries, howMany) {
  const rated = entries.filter(({ rating }) => rating !== null);
  let date;
  return Array.from({ length: howMany }, () => {
    // Photos come a few to a day.
    if (!date || chance.happens(0.55)) date = chance.oneOf(rated).date;
    const id = chance.id();
    return {
      id,
      entryDate: date,
      localUri: photoPathOf(id),
      remoteKey: null,
      ...LANDSCAPE,
      takenAt: `${date}T15:00:00.000Z`,
      backupState: "none",
      createdAt: `${date}T20:00:00.000Z`,
    };
  });
}
