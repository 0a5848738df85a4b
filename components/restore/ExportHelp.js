import { useState } from "react";
import { OTHER_APPS } from "../../constants/otherApps";
import { Row, Rows, Sheet, Text } from "../ui";

const LAST_STEP = "Save the file on this phone, then choose it here.";

export function ExportHelp() {
  const [shown, setShown] = useState(null);
  return (
    <>
      <Rows title="How to get your file">
        {Object.values(OTHER_APPS).map((app) => (
          <Row key={app.name} title={app.name} detail={app.brings} onPress={() => setShown(app)} />
        ))}
      </Rows>
      {shown && (
        <Sheet title={`From ${shown.name}`} onClose={() => setShown(null)}>
          <Rows note={shown.tip}>
            {[...shown.steps, LAST_STEP].map((step, index) => (
              <Row
                key={step}
                lead={
                  <Text variant="strong" tone="muted">
                    {index + 1}
                  </Text>
                }
                title={step}
              />
            ))}
          </Rows>
        </Sheet>
      )}
    </>
  );
}
