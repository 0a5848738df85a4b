import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { useClose } from "../../hooks/useClose";
import { RoundButton } from "./RoundButton";

/** Closes the screen. Outside the navigator, as on the lock screen, it needs an `onPress`. */
export function BackButton({ onPress, style }) {
  if (!onPress) return <ClosingButton style={style} />;
  return <RoundButton icon={ChevronLeft} label="Back" onPress={onPress} style={style} />;
}

function ClosingButton({ style }) {
  return <BackButton onPress={useClose()} style={style} />;
}
