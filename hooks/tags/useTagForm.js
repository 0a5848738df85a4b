import { eraseTag, mergeTags, reviseTag } from "../../actions/tags";
import { confirm } from "../../context/overlays";
import { tagNamed } from "../../domain/tags/names";
import { tagSchema } from "../../domain/tags/schema";
import { counted } from "../../domain/text";
import { usePageForm } from "../usePageForm";
import { usePerform } from "../usePerform";

/** Editing one tag. `others` are the tags that it could be merged into. */
export function useTagForm(tag, others) {
  const perform = usePerform();
  const days = counted(tag.uses, "day");

  async function askToMerge(target) {
    const agreed = await confirm({
      title: `Merge into “${target.name}”?`,
      message: `“${tag.name}” will become “${target.name}” on ${days}. This cannot be undone.`,
      action: "Merge",
    });
    return agreed ? perform(mergeTags, tag.id, target.id) : { ok: false };
  }

  const form = usePageForm({
    schema: tagSchema,
    initialValues: tag,
    save(values) {
      const namesake = tagNamed(others, values.name);
      return namesake ? askToMerge(namesake) : perform(reviseTag, tag.id, values);
    },
  });

  return {
    ...form,
    async mergeInto(targetId) {
      if ((await askToMerge(others.find(({ id }) => id === targetId))).ok) form.leave();
    },
    async erase() {
      const agreed = await confirm({
        title: `Delete “${tag.name}”?`,
        message: `It is on ${days}. The tag will be gone for good, and your entries stay.`,
        action: "Delete",
        danger: true,
      });
      if (agreed && (await perform(eraseTag, tag.id)).ok) form.leave();
    },
  };
}
