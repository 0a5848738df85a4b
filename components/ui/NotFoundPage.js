import { router } from "expo-router";
import Compass from "lucide-react-native/icons/compass";
import { Button } from "./Button";
import { EmptyNotice } from "./EmptyNotice";
import { Page } from "./Page";
import { PageHeader } from "./PageHeader";

/** For a link to something that was deleted, or never was. */
export function NotFoundPage() {
  return (
    <Page header={<PageHeader back />}>
      <EmptyNotice
        icon={Compass}
        title="Nothing here"
        message="It may have been deleted, or the link may be wrong."
      >
        <Button title="Go to Today" onPress={() => router.dismissTo("/")} />
      </EmptyNotice>
    </Page>
  );
}
