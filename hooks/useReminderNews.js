import { router } from "expo-router";
import { useEffect } from "react";
import { useJournal } from "../context/journal";
import { warn } from "../context/toasts";

/** Opens the day of a tapped reminder, and says so when the phone refuses a new one. */
export function useReminderNews() {
  const { ports, refusedReminders } = useJournal();

  useEffect(
    () =>
      ports.notifier.onTap((date) => {
        // Today goes by no date, so that it still moves on at midnight.
        const href = date < ports.clock.today() ? `/?date=${date}` : "/";
        if (router.canDismiss()) router.dismissTo(href);
        else router.navigate(href);
      }),
    [ports],
  );

  useEffect(
    () =>
      refusedReminders.subscribe((count, countBefore) => {
        // A refusal that was there at the start is no news. Settings goes on showing it.
        if (countBefore === null || count < countBefore) return;
        warn("Dayhue can’t remind you while its notifications are off.", {
          label: "Open settings",
          onPress: ports.systemSettings.open,
        });
      }),
    [ports, refusedReminders],
  );
}
