import { router } from "expo-router";
import Forward from "lucide-react-native/icons/redo-2";
import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import { StyleSheet } from "react-native";
import { daysAgoText } from "../../domain/distance";
import { useShownDate } from "../../hooks/entries/useShownDate";
import { DayCheckIns } from "../checkIns";
import { DaySummary } from "../entry";
import { DayEvents } from "../events";
import { OnThisDayCard, WelcomeBackCard } from "../memories";
import { PromptCard } from "../prompts";
import { BelowTheFold, Chip, DayPager, Page, PageHeader, RoundButton } from "../ui";
import { RatingCard } from "./RatingCard";

export function TodayPage() {
  const { date, today, showDate } = useShownDate();
  const header = (
    <PageHeader title={daysAgoText(date, today)}>
      <RoundButton icon={Search} label="Search" onPress={() => router.navigate("/search")} />
      <RoundButton icon={Settings} label="Settings" onPress={() => router.navigate("/settings")} />
    </PageHeader>
  );

  return (
    <Page header={header}>
      <DayPager date={date} latest={today} onChange={showDate} />
      {date < today && (
        <Chip
          icon={Forward}
          title="Return to today"
          onPress={() => showDate(today)}
          style={styles.back}
        />
      )}
      <RatingCard date={date} />
      <DayCheckIns date={date} />
      <BelowTheFold>
        {date === today && <WelcomeBackCard />}
        <DayEvents date={date} />
        <DaySummary date={date} />
        <PromptCard date={date} />
        <OnThisDayCard date={date} />
      </BelowTheFold>
    </Page>
  );
}

const styles = StyleSheet.create({ back: { alignSelf: "center" } });
