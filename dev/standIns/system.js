// Stand-ins for the small services of a phone.
import { controls } from "../controls";

const backTakers = [];
window.addEventListener("keydown", ({ key }) => key === "Escape" && backTakers.at(-1)?.(), true);

/** Escape plays Android's Back for sheets and dialogs. */
export const backButton = {
  take(handle) {
    backTakers.push(handle);
    return () => void backTakers.splice(backTakers.indexOf(handle), 1);
  },
  leaveApp: () => console.info("A phone would go to its home screen."),
};

export const haptics = { tap() {} };

export const locale = {
  read: () => ({
    languageTag: navigator.language,
    uses24HourClock: null,
    // A browser counts Sunday as 7, and Firefox does not say.
    weekStart: (new Intl.Locale(navigator.language).getWeekInfo?.().firstDay ?? 1) % 7,
  }),
};

export const isOnline = () => navigator.onLine && controls.getState().network === "online";

/** Offline when the browser is, or the panel says so. */
export const network = {
  isOnline: async () => isOnline(),
  subscribe(listener) {
    const report = () => listener(isOnline());
    const listening = new AbortController();
    window.addEventListener("online", report, listening);
    window.addEventListener("offline", report, listening);
    const unsubscribe = controls.subscribe(
      (now, before) => now.network !== before.network && report(),
    );
    return () => {
      listening.abort();
      unsubscribe();
    };
  },
};

export const secrets = {
  get: async (name) => localStorage.getItem(`dev.secret.${name}`),
  set: async (name, value) => localStorage.setItem(`dev.secret.${name}`, value),
  remove: async (name) => localStorage.removeItem(`dev.secret.${name}`),
};

export const SystemTheme = () => null;

export const systemSettings = {
  open: async () => console.info("A phone would open its settings. Here, use the dev panel."),
};
