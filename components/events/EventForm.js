import Trash from "lucide-react-native/icons/trash";
import { useDateFormats } from "../../context/journal";
import {
  choosingAllDay,
  choosingCategory,
  choosingRecurrence,
  choosingStart,
} from "../../domain/events/choices";
import { eventFormSchema } from "../../domain/events/schema";
import { countsYears, repeatText } from "../../domain/events/words";
import { usePageForm } from "../../hooks/usePageForm";
import {
  Button,
  Chips,
  DateRow,
  Field,
  FormPage,
  Rows,
  Segments,
  SwitchRow,
  Text,
  TextField,
  TimeRow,
} from "../ui";
import { CategoryChips } from "./CategoryChips";

const REPEATS = [
  { value: "none", label: "None" },
  { value: "daily", label: "Daily" },
  { value: "weekly", label: "Weekly" },
  { value: "monthly", label: "Monthly" },
  { value: "yearly", label: "Yearly" },
];
const YEARS_NOTE = "Start it in the year it all began, and Dayhue counts the years.";

/** `erase` resolves to whether the event was deleted. */
export function EventForm({ title, initialValues, save, erase }) {
  const formats = useDateFormats();
  const { values, field, set, submit, leave, scrollRef } = usePageForm({
    schema: eventFormSchema,
    initialValues,
    save,
  });
  const [end, time, until] = ["endDate", "time", "recurrenceEnd"].map(field);
  const fromStart = { earliest: values.startDate, suggested: values.startDate };

  return (
    <FormPage title={title} scrollRef={scrollRef} onSave={submit}>
      {initialValues.recurrence !== "none" && (
        <Text tone="second">Changes apply to the whole series.</Text>
      )}
      <TextField
        label="Title"
        placeholder="What’s happening?"
        returnKeyType="done"
        {...field("title")}
      />
      <Field label="Category">
        <Chips role="radiogroup" aria-label="Category">
          <CategoryChips
            wording="one"
            value={values.category}
            onChange={(category) => set(choosingCategory(values, category, initialValues))}
          />
        </Chips>
      </Field>
      <Field label="When" error={end.error ?? time.error} onLayout={end.onLayout}>
        <Rows note={countsYears(values.category) && YEARS_NOTE}>
          <DateRow
            title="Starts"
            value={values.startDate}
            onChange={(date) => set(choosingStart(values, date))}
          />
          <DateRow
            title="Ends"
            emptyText="Same day"
            clearTitle="Same day"
            {...fromStart}
            {...end}
          />
          <SwitchRow
            title="All day"
            checked={values.allDay}
            onChange={(allDay) => set(choosingAllDay(allDay))}
          />
          {!values.allDay && <TimeRow title="Time" suggested="09:00" {...time} />}
        </Rows>
      </Field>
      <Field label="Repeats" error={until.error} onLayout={until.onLayout}>
        <Segments
          choice
          label="Repeats"
          options={REPEATS}
          value={values.recurrence}
          onChange={(recurrence) => set(choosingRecurrence(recurrence))}
        />
        {values.recurrence !== "none" && (
          <Rows note={repeatText(values, formats)}>
            <DateRow
              title="Repeat until"
              emptyText="No end"
              clearTitle="No end"
              {...fromStart}
              {...until}
            />
          </Rows>
        )}
      </Field>
      <TextField multiline label="Note" placeholder="Anything to remember" {...field("note")} />
      {erase && (
        <Button
          kind="quietDanger"
          icon={Trash}
          title="Delete event"
          onPress={async () => (await erase()) && leave()}
        />
      )}
    </FormPage>
  );
}
