import { router } from "expo-router";
import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import { toDay } from "../../domain/days";
import { useShownDate } from "../../hooks/useShownDate";
import { DayCheckIns } from "../checkIns";
import { DaySummary } from "../entry";
import { DayEvents } from "../events";
import { OnThisDayCard, WelcomeBackCard } from "../memories";
import { PromptCard } from "../prompts";
import { BelowTheFold, Page, PageHeader, RoundButton } from "../ui";
import { DayPager } from "./DayPager";
import { RatingCard } from "./RatingCard";

export function TodayPage() {
  const { date, today, showDate } = useShownDate();
  const header = (
    <PageHeader title={titleFor(toDay(today) - toDay(date))}>
      <RoundButton icon={Search} label="Search" onPress={() => router.navigate("/search")} />
      <RoundButton icon={Settings} label="Settings" onPress={() => router.navigate("/settings")} />
    </PageHeader>
  );

  return (
    <Page header={header}>
      <DayPager date={date} today={today} onChange={showDate} />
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

function titleFor(daysAgo) {
  if (daysAgo === 0) return "Today";
  if (daysAgo === 1) return "Yesterday";
  return daysAgo < 100 ? `${daysAgo} days ago` : "Earlier";
}
