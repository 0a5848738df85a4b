import BellOff from "lucide-react-native/icons/bell-off";
import { usePorts } from "../../context/journal";
import { Row } from "../ui";

export function NotificationsOffRow() {
  return (
    <Row
      danger
      icon={BellOff}
      title="Notifications are off"
      detail="Allow them in your phone’s settings to be reminded"
      onPress={usePorts().systemSettings.open}
    />
  );
}
