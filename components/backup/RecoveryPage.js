import { usePorts } from "../../context/journal";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useRecoveryForm } from "../../hooks/backup/useRecoveryForm";
import { recoveryTallyQuery } from "../../storage/photoRecovery";
import { Button, NotFoundPage, Page, PageHeader, Text, TextField } from "../ui";
import { RecoveryProgress } from "./RecoveryProgress";

const HEADER = <PageHeader back title="Get photos back" />;

export const RecoveryPage = () => (usePorts().photoStore ? <Recovery /> : <NotFoundPage />);

function Recovery() {
  const tally = useLiveQuery(recoveryTallyQuery);
  if (tally?.total === 0) return <CodeForm />;
  return <Page header={HEADER}>{tally && <RecoveryProgress tally={tally} />}</Page>;
}

function CodeForm() {
  const { field, isChecking, submit } = useRecoveryForm();
  const title = isChecking ? "Looking for your photos…" : "Get my photos";

  return (
    <Page
      header={HEADER}
      footer={<Button shape="tall" title={title} disabled={isChecking} onPress={submit} />}
    >
      <Text tone="second">
        Enter the code from your old phone, and each photo returns to its day. Nothing here is
        replaced.
      </Text>
      <TextField
        {...field}
        label="Recovery code"
        placeholder="Twelve groups of eight characters"
        multiline
        numberOfLines={5}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
      />
      <Text variant="caption" tone="muted">
        The old phone shows it in Settings, under Photo backup. The backup holds only photos: to
        bring notes and ratings too, restore an export.
      </Text>
    </Page>
  );
}
