import { openSettings } from "expo-linking";

/** Dayhue's page in the phone's settings, where a denied permission can be granted. */
export const systemSettings = { open: () => openSettings() };
