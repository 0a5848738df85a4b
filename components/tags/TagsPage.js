import { router } from "expo-router";
import Tags from "lucide-react-native/icons/tags";
import { useState } from "react";
import { useToday } from "../../context/journal";
import { tagsMatching } from "../../domain/tags/names";
import { counted } from "../../domain/text";
import { openEditor } from "../../hooks/navigation";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { tagUsesQuery } from "../../storage/tags";
import { Button, EmptyNotice, Page, PageHeader, Row, Rows, Text, TextBox } from "../ui";
import { rowOfTag } from "./rowOfTag";

const WORTH_SEARCHING = 10;
const PAGE_SIZE = 50;

export function TagsPage() {
  const today = useToday();
  const tags = useLiveQuery(tagUsesQuery);
  const count = tags?.length > 0 ? counted(tags.length, "tag") : undefined;

  return (
    <Page header={<PageHeader back title="Manage tags" subtitle={count} />}>
      {tags?.length === 0 && (
        <EmptyNotice
          icon={Tags}
          title="No tags yet"
          message="Tags that you add to an entry appear here, to rename, recolour or merge."
        >
          <Button title="Open today’s entry" onPress={() => openEditor(today)} />
        </EmptyNotice>
      )}
      {tags?.length > 0 && <TagList tags={tags} />}
    </Page>
  );
}

function TagList({ tags }) {
  const [text, setText] = useState("");
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const matches = tagsMatching(tags, text);

  return (
    <>
      {(tags.length > WORTH_SEARCHING || text !== "") && (
        <TextBox
          label="Find a tag"
          placeholder="Find a tag"
          autoCapitalize="none"
          value={text}
          onChange={setText}
        />
      )}
      {matches.length === 0 ? (
        <Text tone="muted" centered>
          No tag has that in its name.
        </Text>
      ) : (
        <Rows>
          {matches.slice(0, shownCount).map((tag) => (
            <Row
              key={tag.id}
              {...rowOfTag(tag)}
              onPress={() => router.navigate(`/tag/${tag.id}`)}
            />
          ))}
        </Rows>
      )}
      {matches.length > shownCount && (
        <Button
          kind="quiet"
          title="Show more"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
