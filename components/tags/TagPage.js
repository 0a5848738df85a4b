import { useLocalSearchParams } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Merge from "lucide-react-native/icons/merge";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { counted } from "../../domain/text";
import { openDays } from "../../hooks/navigation";
import { useLastRead } from "../../hooks/useLastRead";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTagForm } from "../../hooks/useTagForm";
import { tagUsesQuery } from "../../storage/tags";
import {
  AccentField,
  Button,
  ChoiceSheet,
  NotFoundPage,
  Page,
  PageHeader,
  Row,
  Rows,
  TextField,
} from "../ui";
import { rowOfTag } from "./rowOfTag";

export function TagPage() {
  const { id } = useLocalSearchParams();
  const tags = useLiveQuery(tagUsesQuery);
  // A tag that was just merged or deleted stays drawn while its page slides away.
  const tag = useLastRead(tags?.find((one) => one.id === id));
  if (!tag) return tags && <NotFoundPage />;
  return <TagForm tag={tag} others={tags.filter((one) => one.id !== id)} />;
}

function TagForm({ tag, others }) {
  const { scrollRef, field, submit, mergeInto, erase } = useTagForm(tag, others);
  const [isMerging, setIsMerging] = useState(false);
  const header = (
    <PageHeader back title="Edit tag">
      <Button shape="pill" title="Save" onPress={submit} />
    </PageHeader>
  );

  return (
    <Page header={header} scrollRef={scrollRef}>
      <TextField label="Name" autoCapitalize="none" returnKeyType="done" {...field("name")} />
      <AccentField {...field("color")} />
      <Rows>
        {tag.uses > 0 && (
          <Row
            icon={CalendarDays}
            title="Days with this tag"
            value={counted(tag.uses, "day")}
            onPress={() => openDays({ tagId: tag.id })}
          />
        )}
        {others.length > 0 && (
          <Row icon={Merge} title="Merge into another tag" onPress={() => setIsMerging(true)} />
        )}
        <Row danger icon={Trash} title="Delete tag" end={null} onPress={erase} />
      </Rows>
      {isMerging && (
        <ChoiceSheet
          title={`Merge “${tag.name}” into`}
          options={others.map((other) => ({ value: other.id, ...rowOfTag(other) }))}
          onChange={mergeInto}
          onClose={() => setIsMerging(false)}
        />
      )}
    </Page>
  );
}
