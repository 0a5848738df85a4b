import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useToday } from "../../context/journal";
import { toDay } from "../../domain/days";
import { openNewEvent } from "../../hooks/navigation";
import { useAgenda } from "../../hooks/events/useAgenda";
import { Button, Chip, ChipLine, EmptyNotice, Page, PageHeader, RoundButton } from "../ui";
import { AgendaList } from "./AgendaList";
import { CATEGORY_LOOKS } from "./categories";
import { CategoryChips } from "./CategoryChips";

export function EventsPage() {
  const agenda = useAgenda(toDay(useToday()));
  const [category, setCategory] = useState(null);
  const { coming = [], past = [] } = agenda ?? {};
  const isListed = ({ event }) => category === null || event.category === category;
  const sections = [
    { title: "Coming up", occurrences: coming.filter(isListed) },
    { title: "Past", occurrences: past.filter(isListed) },
  ].filter(({ occurrences }) => occurrences.length > 0);

  const header = (
    <>
      <PageHeader back title="Events">
        <RoundButton icon={Plus} label="New event" onPress={openNewEvent} />
      </PageHeader>
      {coming.length + past.length > 0 && (
        <CategoryFilter value={category} onChange={setCategory} />
      )}
    </>
  );

  return (
    <Page header={header} scrolls={sections.length === 0}>
      {sections.length > 0 && <AgendaList key={category} sections={sections} />}
      {agenda && sections.length === 0 && (
        <EmptyNotice
          icon={CATEGORY_LOOKS[category]?.icon ?? CalendarHeart}
          title={category ? "None of these yet" : "Mark the days that matter"}
          message="Appointments, birthdays and trips show on your calendar, and on Today when they come."
        >
          <Button icon={Plus} title="Add an event" onPress={openNewEvent} />
        </EmptyNotice>
      )}
    </Page>
  );
}

function CategoryFilter({ value, onChange }) {
  return (
    <ChipLine role="radiogroup" aria-label="Category">
      <Chip role="radio" title="All" checked={value === null} onPress={() => onChange(null)} />
      <CategoryChips wording="many" value={value} onChange={onChange} />
    </ChipLine>
  );
}
