// The Notifier of a phone. It is no stand-in: a release hands it in too.
import * as Notifications from "expo-notifications";
import { defineNotifier } from "../notifications/notifier";

const CHANNEL = "reminders";

async function mayNotify() {
  // Android shows its permission prompt only once a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: "Reminders",
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  return (await Notifications.requestPermissionsAsync()).granted;
}

export const localNotifier = defineNotifier({
  async schedule(id, time, repeat, message) {
    if (!(await mayNotify())) return false;
    const when =
      repeat === "daily"
        ? { type: "daily", hour: time.getHours(), minute: time.getMinutes() }
        : { type: "date", date: time };
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: message,
      trigger: { ...when, channelId: CHANNEL },
    });
    return true;
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),
});
