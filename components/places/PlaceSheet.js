import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import Check from "lucide-react-native/icons/check";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import LocateOff from "lucide-react-native/icons/locate-off";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import Plus from "lucide-react-native/icons/plus";
import Settings from "lucide-react-native/icons/settings";
import { ActivityIndicator } from "react-native";
import { useAppearance } from "../../context/appearance";
import { usePorts } from "../../context/journal";
import { coordinatesText } from "../../domain/places/place";
import { counted } from "../../domain/text";
import { usePlacePicker } from "../../hooks/places/usePlacePicker";
import { Icon, Row, Rows, Sheet, Text, TextField } from "../ui";
import { MapCard } from "./MapCard";
import { PlaceRow } from "./PlaceRow";

const MOST_OFFERED = 20;

const TROUBLES = {
  denied: "Dayhue may not use your location. Type the place’s name instead.",
  noFix: "Your phone could not tell where you are. Type the place’s name instead.",
};

export function PlaceSheet({ date, current, onClose }) {
  const { nameBox, ...picker } = usePlacePicker(date, onClose);
  const { fix, trouble, offered } = picker;

  return (
    <Sheet tall title="Place" onClose={picker.finish}>
      <TextField
        as={BottomSheetTextInput}
        ref={nameBox}
        label="Place name"
        placeholder={fix ? "Name it, if you like" : "Search, or type a new one"}
        autoCapitalize="words"
        enterKeyHint="done"
        error={picker.error}
        onChange={picker.setText}
        onSubmitEditing={picker.submit}
      />
      {trouble && (
        <Text variant="label" tone="second" role="alert" aria-live="polite">
          {TROUBLES[trouble]}
        </Text>
      )}
      <ActionRows picker={picker} hasPlace={Boolean(current)} />
      {offered.length > 0 && (
        <Rows
          title={fix ? "Saved nearby" : "Saved places"}
          note={offered.length > MOST_OFFERED && "Type a name to find the others."}
        >
          {offered.slice(0, MOST_OFFERED).map((place) => (
            <PlaceRow
              key={place.id}
              place={place}
              value={fix ? `${Math.round(place.metres)} m away` : counted(place.days, "day")}
              role="radio"
              aria-checked={place.id === current?.id}
              end={place.id === current?.id && <Icon glyph={Check} />}
              onPress={() => picker.choose(place.id)}
            />
          ))}
        </Rows>
      )}
      {fix && (
        <MapCard place={fix}>
          <Row
            icon={LocateOff}
            title="Don’t use my location"
            end={null}
            onPress={picker.forgetFix}
          />
        </MapCard>
      )}
    </Sheet>
  );
}

function ActionRows({ picker, hasPlace }) {
  const { systemSettings } = usePorts();
  const { colors } = useAppearance();
  const { name, fix, isLocating = false } = picker;

  return (
    <Rows>
      {picker.canAdd && (
        <Row
          icon={Plus}
          title={name ? `Add “${name}”` : "Add this spot"}
          detail={fix && coordinatesText(fix)}
          end={null}
          disabled={Boolean(picker.error)}
          onPress={picker.add}
        />
      )}
      {!fix && (
        <Row
          icon={LocateFixed}
          title={isLocating ? "Finding where you are…" : "Use my location"}
          end={isLocating && <ActivityIndicator aria-hidden color={colors.second} />}
          onPress={isLocating ? undefined : picker.findMe}
        />
      )}
      {picker.trouble === "denied" && (
        <Row icon={Settings} title="Open settings" onPress={systemSettings.open} />
      )}
      {hasPlace && !fix && (
        <Row icon={MapPinOff} title="Remove place" end={null} onPress={() => picker.choose(null)} />
      )}
    </Rows>
  );
}
