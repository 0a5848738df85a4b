import FileArchive from "lucide-react-native/icons/file-archive";
import FileBraces from "lucide-react-native/icons/file-braces";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import { StyleSheet, View } from "react-native";
import { useIsCrowded } from "../../context/appearance";
import { space } from "../../design";
import { useExport } from "../../hooks/data/useExport";
import { Button, Card, IconTile, Page, PageHeader, Text } from "../ui";
import { ProgressCard } from "./ProgressCard";

const CHOICES = [
  {
    kind: "zip",
    icon: FileArchive,
    title: "Everything",
    detail: "Your journal and its photos, ready to restore, with pages to read without Dayhue.",
    action: "Save full archive",
  },
  {
    kind: "json",
    icon: FileBraces,
    title: "All but the photos",
    detail: "One small file that Dayhue can restore and other programs can read.",
    action: "Export JSON",
  },
  {
    kind: "csv",
    icon: FileSpreadsheet,
    title: "For a spreadsheet",
    detail: "A row for each day, with its rating, note, tags and habits. It cannot be restored.",
    action: "Export CSV",
  },
];

export function ExportPage() {
  const { progress, cancel, save } = useExport();
  const isCrowded = useIsCrowded();

  return (
    <Page
      header={<PageHeader back title="Export" />}
      footer={progress && <ProgressCard progress={progress} onCancel={cancel} />}
    >
      {CHOICES.map(({ kind, icon, title, detail, action }, index) => (
        <Card key={kind}>
          <View style={styles.choice}>
            {!isCrowded && <IconTile icon={icon} />}
            <View style={styles.words}>
              <Text variant="card" role="heading" aria-level={2}>
                {title}
              </Text>
              <Text tone="second">{detail}</Text>
            </View>
          </View>
          <Button
            kind={index === 0 ? "main" : "second"}
            title={action}
            disabled={Boolean(progress)}
            onPress={() => save(kind)}
          />
        </Card>
      ))}
      <Text variant="caption" tone="muted" style={styles.note}>
        An export has no lock. Anyone who has the file can read it, so keep it somewhere private.
      </Text>
    </Page>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: "row", gap: space.md },
  words: { flex: 1 },
  note: { marginHorizontal: space.xs },
});
