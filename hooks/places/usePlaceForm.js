import { erasePlace, renamePlace } from "../../actions/places";
import { confirm } from "../../context/overlays";
import { placeName, twinOf } from "../../domain/places/place";
import { namingSchema } from "../../domain/places/schema";
import { counted } from "../../domain/text";
import { usePageForm } from "../usePageForm";
import { usePerform } from "../usePerform";

/** Renaming or deleting one of the saved `places`. */
export function usePlaceForm(place, places) {
  const perform = usePerform();
  const days = counted(place.days, "day");

  const agreesToMerge = (twin) =>
    confirm({
      title: `Merge into “${placeName(twin)}”?`,
      message: `That place is saved already. It will take this one’s ${days}, for good.`,
      action: "Merge",
    });

  const form = usePageForm({
    schema: namingSchema,
    initialValues: { name: place.name, manual: place.manual },
    async save({ name }) {
      if (name === place.name) return { ok: true };
      const twin = twinOf({ ...place, name }, places);
      if (twin && !(await agreesToMerge(twin))) return { ok: false };
      return perform(renamePlace, place, name);
    },
  });

  return {
    ...form,
    async erase() {
      const agreed = await confirm({
        title: `Delete “${placeName(place)}”?`,
        message: `It is on ${days}. The place will be gone for good, and your entries stay.`,
        action: "Delete",
        danger: true,
      });
      if (agreed && (await perform(erasePlace, place.id)).ok) form.leave();
    },
  };
}
