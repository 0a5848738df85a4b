import Bookmark from "lucide-react-native/icons/bookmark";
import Trash from "lucide-react-native/icons/trash";
import { useRef } from "react";
import { StyleSheet } from "react-native";
import { space } from "../../design";
import { useEditedEntry } from "../../hooks/entries/useEditedEntry";
import { useEntryEditor } from "../../hooks/entries/useEntryEditor";
import { NoteCard } from "../noteEditor";
import { EntryPhotos } from "../photos";
import { PlaceField } from "../places";
import { TagField } from "../tags";
import { Button, NotFoundPage, Page, ToggleButton } from "../ui";
import { EditorHeader } from "./EditorHeader";
import { RatingField } from "./RatingField";

export function EntryPage() {
  const entry = useEditedEntry();
  if (!entry) return entry === null && <NotFoundPage />;
  return <EntryEditor key={entry.date} entry={entry} />;
}

function EntryEditor({ entry }) {
  const { date } = entry;
  const { ratingField, canSave, canErase, toggleBookmark, save, erase } = useEntryEditor(entry);
  const scrollRef = useRef(null);
  const header = (
    <EditorHeader entry={entry}>
      <ToggleButton
        icon={Bookmark}
        label="Bookmark"
        isOn={entry.bookmarked}
        onPress={toggleBookmark}
      />
      <Button shape="pill" title="Save" disabled={!canSave} onPress={save} />
    </EditorHeader>
  );

  return (
    <Page header={header} scrollRef={scrollRef}>
      <RatingField {...ratingField} />
      <NoteCard date={date} scrollRef={scrollRef} />
      <EntryPhotos date={date} />
      <TagField entry={entry} />
      <PlaceField date={date} locationId={entry.locationId} />
      {canErase && (
        <Button
          kind="quietDanger"
          icon={Trash}
          title="Delete entry"
          onPress={erase}
          style={styles.erase}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ erase: { alignSelf: "center", marginTop: space.base } });
