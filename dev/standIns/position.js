import { controls } from "../controls";

// Across the street from the sample journals' home.
const HERE = { lat: 38.7227, lng: -9.139 };

export const position = {
  requestAccess: async () => controls.getState().location !== "denied",
  fix: () => new Promise((resolve) => controls.getState().location === "granted" && resolve(HERE)),
};
