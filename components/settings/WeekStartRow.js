import CalendarRange from "lucide-react-native/icons/calendar-range";
import { useState } from "react";
import { changeSettings } from "../../actions/settings";
import { weekdaysFrom } from "../../domain/periods";
import { useCalendarWords } from "../../hooks/useCalendarWords";
import { usePerform } from "../../hooks/usePerform";
import { ChoiceSheet, Row } from "../ui";

const TITLE = "Week starts on";

export function WeekStartRow() {
  const perform = usePerform();
  const { formats, weekStart } = useCalendarWords();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <Row
        icon={CalendarRange}
        title={TITLE}
        value={formats.weekday(weekStart)}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <ChoiceSheet
          title={TITLE}
          options={weekdaysFrom(1).map((value) => ({ value, title: formats.weekday(value) }))}
          value={weekStart}
          onChange={(weekday) => perform(changeSettings, { weekStart: weekday })}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
