import FileArchive from "lucide-react-native/icons/file-archive";
import { counted } from "../../domain/text";
import { useExport } from "../../hooks/data/useExport";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useMayHaveBackup } from "../../hooks/backup/useMayHaveBackup";
import { recordCountsQuery } from "../../storage/records";
import { Card, Page, PageHeader, Row, Rows, Text } from "../ui";
import { EraseConfirmation } from "./EraseConfirmation";
import { ProgressCard } from "./ProgressCard";
import { RecordCounts } from "./RecordCounts";

export function ErasePage() {
  const counts = useLiveQuery(recordCountsQuery);
  const mayHaveBackup = useMayHaveBackup();
  const { progress, cancel, save } = useExport();

  return (
    <Page
      header={<PageHeader back title="Delete all data" />}
      footer={
        progress ? <ProgressCard progress={progress} onCancel={cancel} /> : <EraseConfirmation />
      }
    >
      {counts && (
        <>
          <Card>
            <Text variant="title" role="heading" aria-level={2}>
              {counts.entries > 0 ? counted(counts.entries, "day") : "Everything"} will go
            </Text>
            <RecordCounts counts={counts} />
            <Text tone="second">
              Your whole journal will be deleted from this phone, with your settings, PIN and
              reminders. This cannot be undone.
            </Text>
            {mayHaveBackup && (
              <Text tone="second">
                Your backed-up photos go too. If you are offline, keep Dayhue installed: it removes
                them when it next connects.
              </Text>
            )}
          </Card>
          {Object.values(counts).some(Boolean) && (
            <Rows>
              <Row
                icon={FileArchive}
                title="Save full archive first"
                detail="It can bring everything back."
                disabled={Boolean(progress)}
                onPress={() => save("zip")}
              />
            </Rows>
          )}
        </>
      )}
    </Page>
  );
}
