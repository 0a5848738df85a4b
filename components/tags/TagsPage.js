import { router } from "expo-router";
import Tags from "lucide-react-native/icons/tags";
import { useToday } from "../../context/journal";
import { tagsMatching } from "../../domain/tags/names";
import { counted } from "../../domain/text";
import { openEditor } from "../../hooks/navigation";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { tagUsesQuery } from "../../storage/tags";
import { Button, EmptyNotice, Page, PageHeader, Row, SearchableRows } from "../ui";
import { rowOfTag } from "./rowOfTag";

const rowOf = (tag) => (
  <Row key={tag.id} {...rowOfTag(tag)} onPress={() => router.navigate(`/tag/${tag.id}`)} />
);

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
      {tags?.length > 0 && (
        <SearchableRows noun="tag" items={tags} matching={tagsMatching} rowOf={rowOf} />
      )}
    </Page>
  );
}
