import { router } from "expo-router";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { View } from "react-native";
import { themedStyles } from "../../context/appearance";
import { useDateFormats } from "../../context/journal";
import { ON_PHOTO, radius, space } from "../../design";
import { spokenPhoto } from "../../domain/photos/words";
import { Icon, Touchable } from "../ui";
import { PhotoImage } from "./PhotoImage";

// A photo that is backed up needs no mark.
const BACKUP_MARKS = { pending: CloudUpload, failed: CloudAlert };

/** Opens the full view. `style` gives its size, and children are drawn over it. */
export function PhotoThumbnail({ photo, style, children }) {
  const styles = useStyles();
  const mark = BACKUP_MARKS[photo.backupState];
  const formats = useDateFormats();

  return (
    <Touchable
      label={spokenPhoto(photo, formats)}
      onPress={() => router.navigate(`/photo/${photo.id}`)}
      style={[styles.frame, style]}
    >
      <PhotoImage photo={photo} />
      {mark && (
        <View style={styles.mark}>
          <Icon glyph={mark} size={14} color={ON_PHOTO.ink} />
        </View>
      )}
      {children}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  frame: { backgroundColor: colors.well, borderRadius: radius.md, overflow: "hidden" },
  mark: {
    backgroundColor: ON_PHOTO.ground,
    borderRadius: radius.pill,
    bottom: space.xs,
    padding: space.xs,
    position: "absolute",
    right: space.xs,
  },
}));
