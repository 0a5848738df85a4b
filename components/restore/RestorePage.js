import { router } from "expo-router";
import { useRestore } from "../../hooks/data/useRestore";
import { ProgressCard } from "../data";
import { Button, Page, PageHeader } from "../ui";
import { RestorePreview } from "./RestorePreview";
import { RestoreStart } from "./RestoreStart";
import { RestoreSummary } from "./RestoreSummary";

export function RestorePage() {
  const restoring = useRestore();
  const { name, body, footer } = stepOf(restoring);
  return (
    <Page key={name} header={<PageHeader back title="Import or restore" />} footer={footer}>
      {body}
    </Page>
  );
}

function stepOf({
  fileName,
  offer,
  outcome,
  problem,
  progress,
  cancel,
  choose,
  rateMood,
  restore,
}) {
  const footerOf = (title, onPress) =>
    progress ? (
      <ProgressCard progress={progress} onCancel={cancel} />
    ) : (
      <Button shape="tall" title={title} onPress={onPress} />
    );

  if (outcome) {
    return {
      name: "summary",
      body: <RestoreSummary outcome={outcome} onChoose={choose} />,
      footer: footerOf("Open my journal", () => router.dismissTo("/")),
    };
  }
  if (offer) {
    return {
      name: "preview",
      body: (
        <RestorePreview
          fileName={fileName}
          offer={offer}
          isBusy={Boolean(progress)}
          onChoose={choose}
          onRateMood={rateMood}
        />
      ),
      footer: offer.outcome.hasChanges
        ? footerOf(offer.imported ? "Import" : "Restore", restore)
        : footerOf("Choose another file", choose),
    };
  }
  return {
    name: "start",
    body: <RestoreStart problem={problem} />,
    footer: footerOf(problem ? "Choose another file" : "Choose a file", choose),
  };
}
