import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { keepEvent } from "../../actions/events";
import { useToday } from "../../context/journal";
import { isDate } from "../../domain/days";
import { blankEvent } from "../../domain/events/choices";
import { useEventEditing } from "../../hooks/events/useEventEditing";
import { usePerform } from "../../hooks/usePerform";
import { NotFoundPage } from "../ui";
import { EventForm } from "./EventForm";

export function NewEventPage() {
  const perform = usePerform();
  // As it was on opening, so that the form holds still at midnight.
  const [openedOn] = useState(useToday());
  const { date = openedOn } = useLocalSearchParams();
  if (!isDate(date)) return <NotFoundPage />;
  return (
    <EventForm
      title="New event"
      initialValues={blankEvent(date)}
      save={(values) => perform(keepEvent, values)}
    />
  );
}

export function EditEventPage() {
  const { event, save, erase } = useEventEditing();
  if (!event) return event === null && <NotFoundPage />;
  return <EventForm title="Edit event" initialValues={event} save={save} erase={erase} />;
}
