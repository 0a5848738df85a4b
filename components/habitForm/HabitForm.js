import Bell from "lucide-react-native/icons/bell";
import { ScrollView, StyleSheet } from "react-native";
import { space } from "../../design";
import { HIGHEST_TARGET, habitFormSchema } from "../../domain/habits/schema";
import { reminderText, scheduleText } from "../../domain/habits/words";
import { useCalendarWords } from "../../hooks/useCalendarWords";
import { usePageForm } from "../../hooks/usePageForm";
import { HabitLabel, StarterChips } from "../habits";
import {
  AccentField,
  Card,
  Counter,
  Field,
  FormPage,
  Row,
  Rows,
  Segments,
  TextField,
  TimeRow,
} from "../ui";
import { GlyphField } from "./GlyphField";
import { WeekdaysField } from "./WeekdaysField";

const SCHEDULES = [
  { value: "daily", label: "Every day" },
  { value: "weekdays", label: "Chosen days" },
  { value: "timesPerWeek", label: "Times a week" },
];

export function HabitForm({ title, initialValues, starters = [], scheduleNote, save }) {
  const calendar = useCalendarWords();
  const { values, field, set, submit, scrollRef } = usePageForm({
    schema: habitFormSchema,
    initialValues,
    save,
  });

  return (
    <FormPage title={title} scrollRef={scrollRef} onSave={submit}>
      <Card role="group" aria-label="Preview">
        <HabitLabel
          habit={{ ...values, name: values.name.trim() || "Your habit" }}
          detail={scheduleText(values, calendar)}
          lines={2}
        />
      </Card>
      <TextField
        label="Name"
        placeholder="Something small to keep up"
        returnKeyType="done"
        {...field("name")}
      />
      {starters.length > 0 && (
        <ScrollView
          horizontal
          role="group"
          aria-label="Starter habits"
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.starters}
          contentContainerStyle={styles.starterChips}
        >
          <StarterChips
            starters={starters}
            onPress={(starter) => set({ ...starter, reminderTime: values.reminderTime })}
          />
        </ScrollView>
      )}
      <Field label="Schedule">
        <Segments choice label="Schedule" options={SCHEDULES} {...field("scheduleType")} />
      </Field>
      {values.scheduleType === "weekdays" && <WeekdaysField {...field("weekdays")} />}
      <Rows note={scheduleNote}>
        {values.scheduleType === "timesPerWeek" && (
          <Row
            title="Days a week"
            detail="Any days you like"
            end={<Counter label="days a week" least={1} most={7} {...field("timesPerWeek")} />}
          />
        )}
        <Row
          title="Times a day"
          end={
            <Counter
              label="times a day"
              least={1}
              most={HIGHEST_TARGET}
              {...field("targetPerDay")}
            />
          }
        />
        <TimeRow
          icon={Bell}
          title="Reminder"
          detail={values.reminderTime && reminderText(values, calendar)}
          suggested="08:00"
          emptyText="Off"
          clearTitle="No reminder"
          {...field("reminderTime")}
        />
      </Rows>
      <AccentField {...field("color")} />
      <GlyphField color={values.color} {...field("icon")} />
    </FormPage>
  );
}

const styles = StyleSheet.create({ starters: { flexGrow: 0 }, starterChips: { gap: space.sm } });
