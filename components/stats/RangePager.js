import { useDateFormats } from "../../context/journal";
import { Pager, PeriodPager } from "../ui";

export function RangePager({ period: { unit, day, span }, onShow }) {
  const formats = useDateFormats();
  return unit === "all" ? (
    <Pager
      unit="period"
      title={`Since ${formats.monthAndYear(span.from)}`}
      hasPrevious={false}
      hasNext={false}
    />
  ) : (
    <PeriodPager unit={unit} day={day} range={span} onChange={(next) => onShow(unit, next)} />
  );
}
