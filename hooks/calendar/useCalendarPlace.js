import { useState } from "react";
import { useSetting, useToday } from "../../context/journal";
import { toDay } from "../../domain/days";
import { ALL_TIME, isWithin, nearestIn, periodOf, shiftPeriods } from "../../domain/periods";

/** Which view the calendar shows, and where. The place is one day, which every view shares. */
export function useCalendarPlace() {
  const today = toDay(useToday());
  const weekStart = useSetting("weekStart");
  const [view, setView] = useState("month");
  // With none chosen, the calendar follows today past midnight.
  const [chosenDay, setChosenDay] = useState(null);
  // How far down the timeline is scrolled. Each move starts it afresh.
  const [passedDay, setPassedDay] = useState(null);
  const [moves, setMoves] = useState(0);
  const [cameFromWeek, setCameFromWeek] = useState(false);

  const day = passedDay ?? chosenDay ?? today;
  const unit = view === "timeline" ? "month" : view;
  const period = periodOf(unit, day, weekStart);
  const opening = periodOf(cameFromWeek ? "week" : "month", chosenDay ?? today, weekStart);
  const top = isWithin(opening, today) ? null : opening.to;

  function goTo(wanted, wantedUnit = unit) {
    setChosenDay(isWithin(periodOf(wantedUnit, wanted, weekStart), today) ? null : wanted);
    setPassedDay(null);
    setCameFromWeek(false);
    setMoves(moves + 1);
  }

  return {
    view,
    unit,
    day,
    period,
    isAway: !isWithin(period, today) || (view === "timeline" && top !== null),
    isAhead: day > today,
    timeline: { moves, top, onPass: setPassedDay },
    goTo,
    pointAt: setChosenDay,
    step: (steps) => goTo(nearestIn(ALL_TIME, shiftPeriods(unit, day, steps))),
    returnToToday: () => goTo(today),
    showView(wanted) {
      if (wanted === view) return;
      setChosenDay(passedDay ?? chosenDay);
      setPassedDay(null);
      setCameFromWeek(view === "week");
      setView(wanted);
    },
    openMonth(month) {
      goTo(month.from, "month");
      setView("month");
    },
  };
}
