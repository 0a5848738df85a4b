import { router } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { StyleSheet, View } from "react-native";
import { useJournal } from "../../context/journal";
import { messageOf } from "../../domain/refusal";
import { Button, EmptyNotice, Page, PageHeader } from "../ui";

const NOTHING_LOST =
  "Nothing has been changed or lost. If it keeps happening, check that your phone has free space.";

export function OpeningFailure({ error, retry }) {
  return <FailurePage title="Your journal could not be opened" error={error} retry={retry} />;
}

/** Stands in for a screen that could not read or draw what it shows. */
export function ScreenFailure({ error, retry }) {
  const { queries } = useJournal();

  function readAgain() {
    queries.retry();
    retry();
  }

  return (
    <FailurePage
      title="This could not be shown"
      header={router.canDismiss() && <PageHeader back />}
      error={error}
      retry={readAgain}
    />
  );
}

function FailurePage({ title, header, error, retry }) {
  return (
    <Page header={header}>
      <View role="alert" style={styles.middle}>
        <EmptyNotice icon={CircleAlert} title={title} message={messageOf(error, NOTHING_LOST)}>
          <Button title="Try again" onPress={retry} />
        </EmptyNotice>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({ middle: { flex: 1, justifyContent: "center" } });
