import ChartLine from "lucide-react-native/icons/chart-line";
import { EmptyNotice, Page, PageHeader } from "../ui";

export function StatsPage() {
  return (
    <Page header={<PageHeader title="Stats" />}>
      <EmptyNotice
        icon={ChartLine}
        title="Rate a few days to see trends"
        message="Your average, your trend and what goes with your good days will appear here."
      />
    </Page>
  );
}
