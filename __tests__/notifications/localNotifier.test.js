const TIME = new Date("2027-01-12T21:00Z");
const MESSAGE = { title: "Walk", body: "Whenever you’re ready.", date: "2027-01-12" };

/** A fresh run of the app, on a phone whose owner gives `answer` when asked for permission. */
function launchWith(permission, answer) {
  const library = {
    AndroidImportance: {},
    setNotificationHandler() {},
    setNotificationChannelAsync: async () => {},
    getPermissionsAsync: async () => permission,
    requestPermissionsAsync: jest.fn(async () => Object.assign(permission, { granted: answer })),
    scheduleNotificationAsync: jest.fn(),
  };
  jest.resetModules().doMock("expo-notifications", () => library);
  return { library, ...require("../../dev/localNotifier") };
}

test.each([
  ["granted before", 0, true, { granted: true, canAskAgain: true }],
  ["refused for good", 0, false, { granted: false, canAskAgain: false }],
  ["granted now", 1, true, { granted: false, canAskAgain: true }],
  ["refused now", 1, false, { granted: false, canAskAgain: true }],
])("a permission %s is requested %i times in a run", async (_, requests, isAllowed, permission) => {
  const { library, localNotifier } = launchWith(permission, isAllowed);
  for (const id of ["first", "second"]) {
    expect(await localNotifier.schedule(id, TIME, "none", MESSAGE)).toBe(isAllowed);
  }
  expect(library.requestPermissionsAsync).toHaveBeenCalledTimes(requests);
  expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(isAllowed ? 2 : 0);
});
