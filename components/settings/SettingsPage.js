import { router } from "expo-router";
import Download from "lucide-react-native/icons/download";
import Info from "lucide-react-native/icons/info";
import MapPin from "lucide-react-native/icons/map-pin";
import Share from "lucide-react-native/icons/share";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Tag from "lucide-react-native/icons/tag";
import Trash from "lucide-react-native/icons/trash";
import { useStore } from "zustand";
import { changeSettings } from "../../actions/settings";
import { useJournal, usePorts, useSetting } from "../../context/journal";
import { usePerform } from "../../hooks/usePerform";
import { BackupRow } from "../backup";
import { LockRows } from "../lock";
import { Group, Page, PageHeader, Row, Rows } from "../ui";
import { DailyReminderRow } from "./DailyReminderRow";
import { NotificationsOffRow } from "./NotificationsOffRow";
import { ThemeSegments } from "./ThemeSegments";
import { WeekStartRow } from "./WeekStartRow";

export function SettingsPage() {
  const perform = usePerform();
  const { photoStore } = usePorts();
  const refusedCount = useStore(useJournal().refusedReminders);
  return (
    <Page header={<PageHeader back title="Settings" />}>
      <Group title="Theme">
        <ThemeSegments />
      </Group>
      <Rows title="Your days">
        <DailyReminderRow
          value={useSetting("reminderTime")}
          onChange={(reminderTime) => perform(changeSettings, { reminderTime })}
        />
        {refusedCount > 0 && <NotificationsOffRow />}
        <WeekStartRow />
        <LinkRow icon={Tag} title="Manage tags" href="/settings/tags" />
        <LinkRow icon={MapPin} title="Manage places" href="/settings/places" />
      </Rows>
      <LockRows />
      <Rows title="Your data">
        {photoStore && <BackupRow />}
        <LinkRow icon={Share} title="Export" href="/settings/export" />
        <LinkRow icon={Download} title="Import or restore" href="/restore" />
        <LinkRow danger icon={Trash} title="Delete all data" href="/settings/erase" />
      </Rows>
      <Rows title="Dayhue">
        <LinkRow icon={ShieldCheck} title="Privacy" href="/settings/privacy" />
        <LinkRow icon={Info} title="About" href="/settings/about" />
      </Rows>
    </Page>
  );
}

function LinkRow({ href, ...rest }) {
  return <Row onPress={() => router.navigate(href)} {...rest} />;
}
