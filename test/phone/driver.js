// The release entry, worked as a person would. Every step ends with a look for what a phone refuses.
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native/pure";
import { router } from "expo-router";
import { openDatabaseAsync } from "expo-sqlite";
import { setTimeout as sleep } from "node:timers/promises";
import { AppRegistry, AppState } from "react-native";
import { clock } from "../../device/clock";
import { nativeFaultsIn } from "./nativeFaults";

const complaints = [];
let reads;
let journalStore;

/** The native modules, where a test sets their answers and reads their calls. */
export const native = globalThis.expo.modules;

export const query = (sql) => reads(sql);

export async function start() {
  // The app runs on between steps, on real timers.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  for (const level of ["warn", "error"]) {
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(words.join(" ")));
  }
  AppState.currentState = "active";
  reads = (await openDatabaseAsync()).getAllAsync;
  const launch = jest.spyOn(require("../../launch"), "launch");
  const register = jest.spyOn(AppRegistry, "registerComponent");
  // Backup stays off, so nothing is sent there. An address brings its screens in.
  process.env.EXPO_PUBLIC_BACKUP_URL = "https://backup.invalid";
  require("../../index");
  journalStore = launch.mock.results[0].value;
  const [, rootComponent] = register.mock.calls.find(([name]) => name === "main");
  const Root = rootComponent();
  render(<Root />);
  await settle();
}

export async function stop() {
  screen.unmount();
  await journalStore.getState().journal.close();
}

/** Waits until the screens have nothing more to read. */
async function settle() {
  do {
    reads.mockClear();
    await act(() => sleep(10));
  } while (reads.mock.calls.length > 0);
}

export async function step(action) {
  await act(async () => void action());
  await settle();
  expect(complaints.splice(0)).toEqual([]);
  expect([screen.toJSON()].flat().flatMap(nativeFaultsIn)).toEqual([]);
}

export const until = (check) => waitFor(check, { timeout: 20_000 });

export const find = (role, name) => until(() => screen.getByRole(role, { name }));

export async function press(role, name) {
  const target = await find(role, name);
  await step(() => fireEvent.press(target));
}

export async function open(path) {
  if (router.canDismiss()) await step(router.dismissAll);
  await step(() => router.navigate(path));
}

function setAppState(state) {
  AppState.currentState = state;
  for (const [event, listener] of AppState.addEventListener.mock.calls) {
    if (event === "change") listener(state);
  }
}

export async function stayAway(seconds) {
  await step(() => setAppState("background"));
  const { elapsed } = clock;
  clock.elapsed = () => elapsed() + seconds * 1000;
  await step(() => setAppState("active"));
}
