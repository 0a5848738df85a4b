// One install, from its first launch on. Each test goes on from where the one before stopped.
import { fireEvent, screen } from "@testing-library/react-native/pure";
import { File, Paths } from "expo-file-system";
import { strFromU8, unzipSync } from "fflate";
import { Appearance, DeviceEventEmitter, Platform } from "react-native";
import { sampleJournal } from "../../dev/samples";
import { clock } from "../../device/clock";
import { find, native, open, press, query, start, stayAway, step, stop, until } from "./driver";
import { ROUTES } from "./routes";

const sample = sampleJournal({ today: clock.today(), days: 120, habits: 8, photos: 12, events: 8 });
const OF_TODAY = `WHERE date = '${clock.today()}'`;
const IDS = {
  event: sample.events[0].id,
  habit: sample.habits[0].id,
  photo: sample.photos[0].id,
  place: sample.locations.find(({ manual }) => !manual).id,
  tag: sample.tags[0].id,
};

const pathOf = (route) =>
  route.replace("[id]", IDS[route.split("/")[1]]).replace("[date]", sample.photos[0].entryDate);
const shows = (text) => screen.queryAllByText(text).length > 0;

async function typePin(pin = "1234") {
  for (const digit of pin) await press("button", digit);
}

// With a cold cache, Babel first has all of React Native to get through.
beforeAll(start, 600_000);
afterAll(stop);

test("onboarding leads to Today", async () => {
  await press("button", "Skip");
  expect(shows("How was your day?")).toBe(true);
});

test.each(ROUTES)("%s is drawn on an empty journal", async (route) => {
  await open(pathOf(route));
  expect(shows("Nothing here")).toBe(route.includes("[id]") || route === "/settings/pin");
});

test("a picked file is restored, after a picker that was cancelled", async () => {
  await open("/restore");
  await press("button", /^Choose/);

  const file = new File(Paths.cache, "journal.json");
  file.write(JSON.stringify(sample));
  native.ExpoDocumentPicker.getDocumentAsync.mockResolvedValueOnce({ assets: [file] });
  await press("button", /^Choose/);
  await press("button", "Restore");
  await press("button", "Open my journal");
  expect(await query("SELECT date FROM entries")).toHaveLength(sample.entries.length);
});

test("today is rated and a habit is ticked", async () => {
  await press("radio", /^8 of 10/);
  await step(() => fireEvent.press(screen.getAllByRole("checkbox")[0]));

  expect(await query(`SELECT rating FROM entries ${OF_TODAY}`)).toEqual([{ rating: 8 }]);
  expect(await query(`SELECT count FROM checkIns ${OF_TODAY}`)).toEqual([{ count: 1 }]);
});

test("the lock covers the journal after an absence, and the PIN alone opens it", async () => {
  await open("/settings");
  await press("switch", "App Lock");
  await typePin();
  await typePin();
  await find("switch", "App Lock");

  await stayAway(61);
  await typePin("4321");
  expect([shows("Enter your PIN"), shows("App Lock")]).toEqual([true, false]);
  await typePin();
  await find("switch", "App Lock");
});

test.each(ROUTES)("%s is drawn on a full journal", async (route) => {
  await open(pathOf(route));
  expect(shows("Nothing here")).toBe(false);
});

test.each([
  ["/calendar", ["Week", "Year", "Timeline"]],
  ["/stats", ["Week", "Year", "All"]],
])("%s draws its other views", async (path, views) => {
  await open(path);
  for (const view of views) {
    await press("tab", view);
    expect(screen.getByRole("tab", { name: view, selected: true })).toBeTruthy();
  }
});

test("the photo viewer is drawn once it has its size", async () => {
  await open(pathOf("/photo/[id]"));
  const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 600 } };
  await step(() => fireEvent(screen.getByRole("img"), "layout", { nativeEvent }));
  expect(shows("This photo is not on this phone.")).toBe(true);
});

test("what is typed in the web view is stored on leaving the app", async () => {
  await open(`/entry/${clock.today()}`);
  const page = screen.getByTestId("web view");
  const data = JSON.stringify({ type: "typed", data: "<div>Tea &amp; rain</div>" });
  await step(() => fireEvent(page, "load"));
  await step(() => fireEvent(page, "message", { nativeEvent: { data } }));
  await stayAway(1);
  expect(await query(`SELECT noteText FROM entries ${OF_TODAY}`)).toEqual([
    { noteText: "Tea & rain" },
  ]);
});

test("a cancelled photo picker adds nothing", async () => {
  await press("button", "Library");
  expect(native.ExponentImagePicker.launchImageLibraryAsync).toHaveBeenCalledTimes(1);
  expect(await query("SELECT id FROM photos")).toHaveLength(sample.photos.length);
});

test.each(["Tag", "Place", "Add a prompt"])("the sheet behind %p closes alone", async (button) => {
  await press("button", button);
  expect(shows("Delete entry")).toBe(false);
  if (Platform.OS === "android") await step(() => DeviceEventEmitter.emit("hardwareBackPress"));
  else await press("button", "Done");
  expect(shows("Delete entry")).toBe(true);
});

test("an event is saved by way of the system's date picker", async () => {
  await open("/event/new?date=2031-05-04");
  await step(() => fireEvent.changeText(screen.getByLabelText("Title"), "Harbour swim"));
  await press("button", /^Starts/);
  await press("button", "Done");
  await press("button", "Save");
  expect(await query("SELECT startDate FROM events WHERE title = 'Harbour swim'")).toEqual([
    { startDate: "2031-05-04" },
  ]);
});

test("the theme reaches what the system draws", async () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  await open("/settings");
  await press("radio", "Dark");
  await press("radio", "System");
  expect(setColorScheme.mock.calls).toEqual([["dark"], ["unspecified"]]);
});

test("the daily reminder is handed to the system as dated notifications", async () => {
  const { calls } = native.ExpoNotificationScheduler.scheduleNotificationAsync.mock;
  const timesOf = () => calls.map(([, , { timestamp }]) => new Date(timestamp).toISOString());
  await press("button", /^Daily reminder/);
  await press("button", "Done");

  const inAWeek = new Date(Date.now() + 7 * 86_400_000).toISOString().slice(0, 10);
  await until(() => expect(timesOf()).toContain(`${inAWeek}T21:00:00.000Z`));
});

test("the archive that reaches the share sheet holds the journal", async () => {
  const { shareAsync } = native.ExpoSharing;
  await open("/settings/export");
  await press("button", "Save full archive");
  await until(() => expect(shareAsync).toHaveBeenCalled());

  const files = unzipSync(await new File(shareAsync.mock.calls[0][0]).bytes());
  const [, json] = Object.entries(files).find(([name]) => name.endsWith(".json"));
  expect(JSON.parse(strFromU8(json)).entries).toHaveLength(sample.entries.length + 1);
});
