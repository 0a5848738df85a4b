import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import { useRef } from "react";
import { useLeaveGuard } from "./useLeaveGuard";

/**
 * A form that fills a page, checked by a zod schema. `save(values)` resolves to `{ ok }`, and the
 * page closes if so. A refused form scrolls to its first error, and Back asks before discarding.
 */
export function usePageForm({ schema, initialValues, save }) {
  const scrollRef = useRef(null);
  const fieldTops = useRef({});
  const isSaving = useRef(false);

  const form = useForm({
    defaultValues: initialValues,
    canSubmitWhenInvalid: true,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    async onSubmit({ value, meta: close }) {
      // A second tap on Save must not make a second record.
      if (isSaving.current) return;
      isSaving.current = true;
      if ((await save(value)).ok) close();
      else isSaving.current = false;
    },
    onSubmitInvalid({ value }) {
      const tops = schema
        .safeParse(value)
        .error.issues.map(({ path }) => fieldTops.current[path[0]] ?? 0);
      scrollRef.current?.scrollTo({ y: Math.min(...tops) });
    },
  });
  const { values, errorMap, isDefaultValue } = useStore(form.store, (state) => state);
  const leave = useLeaveGuard(!isDefaultValue);

  return {
    values,
    scrollRef,
    leave,
    set: (changes) =>
      Object.entries(changes).forEach(([name, value]) => form.setFieldValue(name, value)),
    /** The props of one field. It must be a direct child of the page for its error to be found. */
    field: (name) => ({
      value: values[name],
      error: errorMap.onDynamic?.[name]?.[0].message,
      onChange: (value) => form.setFieldValue(name, value),
      onLayout: ({ nativeEvent }) => void (fieldTops.current[name] = nativeEvent.layout.y),
    }),
    submit: () => form.handleSubmit(leave),
  };
}
