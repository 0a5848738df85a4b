// The Notifier of a phone. It is no stand-in: a release hands it in too.
import * as Notifications from "expo-notifications";
import { defineNotifier } from "../notifications/notifier";

const CHANNEL = "reminders";
const WHILE_OPEN = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

let isPrepared = false;

/** Once a run: a request counts as leaving the app on Android, and a return plans again. */
async function prepare() {
  Notifications.setNotificationHandler({ handleNotification: async () => WHILE_OPEN });
  // Android shows its permission prompt only once a channel exists.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: "Reminders",
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  // Even a request with nothing to ask pauses the app there, and can close the fingerprint prompt.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
  isPrepared = true;
}

export const localNotifier = defineNotifier({
  async schedule(id, time, repeat, { title, body, date }) {
    if (!isPrepared) await prepare();
    if (!(await Notifications.getPermissionsAsync()).granted) return false;
    const when =
      repeat === "daily"
        ? { type: "daily", hour: time.getHours(), minute: time.getMinutes() }
        : { type: "date", date: time };
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { date } },
      trigger: { ...when, channelId: CHANNEL },
    });
    return true;
  },
  async cancel(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },
  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  onTap(listener) {
    function tell(response) {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data?.date);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(tell);
    const unheard = Notifications.getLastNotificationResponse();
    if (unheard) tell(unheard);
    return () => subscription.remove();
  },
});
