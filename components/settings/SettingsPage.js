import { Field, Page, PageHeader, Rows } from "../ui";
import { ThemeSegments } from "./ThemeSegments";
import { WeekStartRow } from "./WeekStartRow";

export function SettingsPage() {
  return (
    <Page header={<PageHeader back title="Settings" />}>
      <Field label="Theme">
        <ThemeSegments />
      </Field>
      <Rows title="Your days">
        <WeekStartRow />
      </Rows>
    </Page>
  );
}
