import { router } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import Lock from "lucide-react-native/icons/lock";
import { useSetting } from "../../context/journal";
import { useBiometricsName } from "../../hooks/lock/useBiometricsName";
import { Row, Rows, SwitchRow } from "../ui";

export function LockRows() {
  const lockEnabled = useSetting("lockEnabled");
  const biometricsName = useBiometricsName();
  const key = biometricsName ? `${biometricsName} or a PIN` : "a PIN";
  return (
    <Rows title="Lock">
      <SwitchRow
        icon={Lock}
        title="App Lock"
        detail={`Asks for ${key} on opening, and after a minute away`}
        checked={lockEnabled}
        onChange={() => router.navigate("/settings/lock")}
      />
      {lockEnabled && (
        <Row icon={KeyRound} title="Change PIN" onPress={() => router.navigate("/settings/pin")} />
      )}
    </Rows>
  );
}
