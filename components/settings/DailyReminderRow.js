import Bell from "lucide-react-native/icons/bell";
import { useDateFormats } from "../../context/journal";
import { TimeRow } from "../ui";

export function DailyReminderRow({ value, onChange }) {
  const formats = useDateFormats();
  return (
    <TimeRow
      icon={Bell}
      title="Daily reminder"
      detail={value && `Every day at ${formats.time(value)}, unless the day is saved`}
      value={value}
      suggested="21:00"
      emptyText="Off"
      clearTitle="No reminder"
      onChange={onChange}
    />
  );
}
