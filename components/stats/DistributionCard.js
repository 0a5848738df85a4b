import { MOODS } from "../../constants/moods";
import { ratingCountsOf } from "../../domain/stats/mood";
import { counted } from "../../domain/text";
import { openDaysIn } from "../../hooks/navigation";
import { ColumnChart } from "../charts";
import { Card, Heading } from "../ui";

export function DistributionCard({ period: { range, ratings } }) {
  const counts = ratingCountsOf(ratings);
  const most = Math.max(...counts);
  const columns = MOODS.map(({ rating, color }, index) => ({
    key: rating,
    share: counts[index] / most,
    color,
    figure: counts[index] || "",
    name: rating,
    spoken: `Rated ${rating}: ${counted(counts[index], "day")}`,
    disabled: counts[index] === 0,
  }));

  return (
    <Card>
      <Heading title="How often" />
      <ColumnChart
        label="Distribution of ratings"
        columns={columns}
        height={84}
        onPress={({ key }) => openDaysIn(range, { rating: key })}
      />
    </Card>
  );
}
