import { router } from "expo-router";
import ChartLine from "lucide-react-native/icons/chart-line";
import { memo } from "react";
import { TREND_DAYS_NEEDED } from "../../domain/stats/thresholds";
import { useStats } from "../../hooks/stats/useStats";
import { Button, EmptyNotice, Page, PageHeader, Segments } from "../ui";
import { Breakdown } from "./Breakdown";
import { Consistency } from "./Consistency";
import { DistributionCard } from "./DistributionCard";
import { Insights } from "./Insights";
import { PeriodAverage } from "./PeriodAverage";
import { RangePager } from "./RangePager";
import { RatedProgress } from "./RatedProgress";
import { TrendCard } from "./TrendCard";
import { WeekInReview } from "./WeekInReview";
import { YourYear } from "./YourYear";

const UNITS = [
  { value: "week", label: "Week" },
  { value: "month", label: "Month" },
  { value: "year", label: "Year" },
  { value: "all", label: "All" },
];

export function StatsPage() {
  const { unit, period, detailedPeriod, ratedDays, showUnit, showPeriod } = useStats();
  const hasTrends = period && ratedDays >= TREND_DAYS_NEEDED;

  const header = (
    <>
      <PageHeader title="Stats" />
      {hasTrends && <Segments label="Range" options={UNITS} value={unit} onChange={showUnit} />}
    </>
  );

  return (
    <Page header={header}>
      {ratedDays < TREND_DAYS_NEEDED && (
        <EmptyNotice
          icon={ChartLine}
          title="Rate a few days to see trends"
          message="Your average, your trend and what goes with your good days will appear here."
        >
          <RatedProgress rated={ratedDays} needed={TREND_DAYS_NEEDED} />
          <Button title="Rate a day" onPress={() => router.navigate("/")} />
        </EmptyNotice>
      )}
      {hasTrends && (
        <>
          <RangePager period={period} onShow={showPeriod} />
          {period.mood.days > 0 ? (
            <PeriodAverage period={period} />
          ) : (
            <EmptyNotice
              icon={ChartLine}
              title={`No ratings in this ${period.unit}`}
              message="Use the arrows to look at another, or see every day together."
            >
              <Button kind="second" title="Show every day" onPress={() => showUnit("all")} />
            </EmptyNotice>
          )}
          <TrendCard period={period} onZoom={showPeriod} />
          {period.mood.days > 0 && <DistributionCard period={period} />}
          {detailedPeriod && <Details period={detailedPeriod} ratedDays={ratedDays} />}
        </>
      )}
    </Page>
  );
}

const Details = memo(function Details({ period, ratedDays }) {
  const { unit, mood, range, span } = period;
  return (
    <>
      {mood.days > 0 && unit === "week" && <WeekInReview period={period} />}
      <Breakdown period={period} />
      <Insights ratedDays={ratedDays} />
      <Consistency period={period} />
      <YourYear from={span.from} to={span.to} periodDay={Math.min(range.to, span.to)} />
    </>
  );
});
