import CalendarDays from "lucide-react-native/icons/calendar-days";
import Merge from "lucide-react-native/icons/merge";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { counted } from "../../domain/text";
import { openDays } from "../../hooks/navigation";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useRouteRecord } from "../../hooks/useRouteRecord";
import { useTagForm } from "../../hooks/tags/useTagForm";
import { tagUsesQuery } from "../../storage/tags";
import { AccentField, ChoiceSheet, FormPage, NotFoundPage, Row, Rows, TextField } from "../ui";
import { rowOfTag } from "./rowOfTag";

export function TagPage() {
  const tags = useLiveQuery(tagUsesQuery);
  const tag = useRouteRecord(tags);
  if (!tag) return tag === null && <NotFoundPage />;
  return <TagForm tag={tag} others={tags.filter(({ id }) => id !== tag.id)} />;
}

function TagForm({ tag, others }) {
  const { scrollRef, field, submit, mergeInto, erase } = useTagForm(tag, others);
  const [isMerging, setIsMerging] = useState(false);

  return (
    <FormPage title="Edit tag" scrollRef={scrollRef} onSave={submit}>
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
    </FormPage>
  );
}
