import { DevSettings } from "react-native";
import { devicePorts } from "../device";
import { launch } from "../launch";
import { loadJournal } from "./loadJournal";
import { localNotifier } from "./localNotifier";
import { createDevPhotoStore } from "./photoStore";
import { SAMPLES, sampleJournal } from "./samples";

const journalStore = launch({
  ...devicePorts,
  notifier: localNotifier,
  photoStore: createDevPhotoStore(),
});

for (const sample of Object.values(SAMPLES)) {
  DevSettings.addMenuItem(`Load sample: ${sample.title}`, () => {
    const today = devicePorts.clock.today();
    // Sample photos are painted on a canvas, which only a browser has.
    loadJournal(journalStore.getState().journal, sampleJournal({ ...sample, today, photos: 0 }));
  });
}
