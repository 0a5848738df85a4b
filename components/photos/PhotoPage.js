import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Trash from "lucide-react-native/icons/trash";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { StyleSheet, View } from "react-native";
import { useDateFormats, usePorts } from "../../context/journal";
import { space } from "../../design";
import { BACKUP_WORDS, spokenPhoto, takenText } from "../../domain/photos/words";
import { dotted, withThousands } from "../../domain/text";
import { openDay } from "../../hooks/navigation";
import { usePhotoViewer } from "../../hooks/photos/usePhotoViewer";
import { Button, NotFoundPage, PageHeader, RoundButton, Text } from "../ui";
import { Darkroom } from "./Darkroom";
import { PhotoStage } from "./PhotoStage";

export function PhotoPage() {
  const { stage, photo, isUnknown, step, toggleZoom, remove } = usePhotoViewer();
  const { photos, index, isEnlarged } = stage;
  const { clock } = usePorts();
  const formats = useDateFormats();
  if (!photo) return isUnknown ? <NotFoundPage /> : <Darkroom />;

  const facts = [
    `${withThousands(index + 1)} of ${withThousands(photos.length)}`,
    photo.takenAt && takenText(photo, clock.timeZone(), formats),
    BACKUP_WORDS[photo.backupState],
  ];
  const header = (
    <PageHeader back title={formats.shortWithYear(photo.entryDate)}>
      <RoundButton
        icon={isEnlarged ? ZoomOut : ZoomIn}
        label={isEnlarged ? "Zoom out" : "Zoom in"}
        onPress={toggleZoom}
      />
      <RoundButton icon={Trash} label="Remove photo" onPress={remove} />
    </PageHeader>
  );
  const footer = (
    <>
      <Text variant="caption" tone="second" centered tabular>
        {dotted(facts)}
      </Text>
      <View style={styles.buttons}>
        <RoundButton
          icon={ChevronLeft}
          label="Previous photo"
          disabled={index === 0}
          onPress={() => step(-1)}
        />
        <Button
          kind="second"
          shape="pill"
          icon={CalendarDays}
          title="Open day"
          onPress={() => openDay(photo.entryDate)}
          style={styles.day}
        />
        <RoundButton
          icon={ChevronRight}
          label="Next photo"
          disabled={index === photos.length - 1}
          onPress={() => step(1)}
        />
      </View>
    </>
  );

  return (
    <Darkroom header={header} footer={footer}>
      <PhotoStage {...stage} label={spokenPhoto(photo, formats)} />
    </Darkroom>
  );
}

const styles = StyleSheet.create({
  buttons: {
    alignItems: "center",
    flexDirection: "row",
    gap: space.sm,
    justifyContent: "space-between",
  },
  day: { flexShrink: 1 },
});
