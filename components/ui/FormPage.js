import { Button } from "./Button";
import { Page } from "./Page";
import { PageHeader } from "./PageHeader";

/** A page with Save in its header. `scrollRef` and `onSave` come from `usePageForm`. */
export function FormPage({ title, scrollRef, onSave, children }) {
  const header = (
    <PageHeader back title={title}>
      <Button shape="pill" title="Save" onPress={onSave} />
    </PageHeader>
  );
  return (
    <Page header={header} scrollRef={scrollRef}>
      {children}
    </Page>
  );
}
