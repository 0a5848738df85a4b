import { registerRootComponent } from "expo";
import { loadAsync } from "expo-font";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { Fragment } from "react";
import { followTypedNotes } from "./actions/followTypedNotes";
import { clearLeftoverFiles } from "./actions/leftoverFiles";
import { openJournal } from "./actions/openJournal";
import { followPhotoFiles } from "./actions/photoUpkeep";
import { prepareNextSteps, withTodayRead } from "./actions/readAhead";
import { followBackup } from "./backup/followBackup";
import { JournalStoreContext, createJournalStore } from "./context/journal";
import { FONT_FILES } from "./design";
import { followReminders } from "./notifications/followReminders";

/** What reacts to changes for as long as the journal is open. */
const FOLLOWERS = [
  followTypedNotes,
  clearLeftoverFiles,
  followReminders,
  followBackup,
  followPhotoFiles,
  prepareNextSteps,
];

/**
 * Starts Dayhue on `ports`, which are all that touches the device. `Frame` wraps the app.
 * Returns the store of the open journal.
 */
export function launch(ports, Frame = Fragment) {
  preventAutoHideAsync();

  const journalStore = createJournalStore(async () => {
    const opening = openJournal(ports, FOLLOWERS).then(withTodayRead);
    // The journal is worth opening even in the system's font.
    await Promise.allSettled([opening, loadAsync(FONT_FILES)]);
    return opening;
  });

  registerRootComponent(function Dayhue() {
    return (
      <JournalStoreContext value={journalStore}>
        <Frame>
          <ExpoRoot context={require.context("./app")} />
        </Frame>
      </JournalStoreContext>
    );
  });
  return journalStore;
}
