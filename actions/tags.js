import { accentAt } from "../constants/accents";
import { requireDate } from "../domain/entries/entry";
import { Refusal, accept } from "../domain/refusal";
import { tagNamed } from "../domain/tags/names";
import { tagSchema } from "../domain/tags/schema";
import { entryQuery, writeEntryFields } from "../storage/entries";
import { deleteTag, linkTag, moveTagUses, putTags, readTags, unlinkTag } from "../storage/tags";
import { editEntry } from "./entries";

/** Puts a tag on the day, or takes it off. */
export async function tagDay({ database, queries }, date, tagId, isOn) {
  requireDate(date);
  function tagged(entry) {
    const others = entry.tagIds.filter((id) => id !== tagId);
    return { ...entry, tagIds: isOn ? [...others, tagId] : others };
  }
  const write = database.write(async (tx) => {
    await writeEntryFields(tx, date, {});
    await (isOn ? linkTag : unlinkTag)(tx, date, tagId);
  });
  await queries.expect(entryQuery(date), tagged, write);
}

/** Puts the tag of that name on the day, making it first if it is new. */
export const tagDayByName = (journal, date, name) =>
  editEntry(journal, date, {}, async (tx) => {
    const tags = await readTags(tx);
    let tag = tagNamed(tags, name);
    if (!tag) {
      tag = accept(tagSchema, { id: tx.newId(), name, color: accentAt(tags.length) });
      await putTags(tx, [tag]);
    }
    await writeEntryFields(tx, date, {});
    await linkTag(tx, date, tag.id);
  });

/** Renames or recolours. Another tag's name is refused: that is a merge. */
export const reviseTag = ({ database }, id, { name, color }) =>
  database.write(async (tx) => {
    const tag = accept(tagSchema, { id, name, color });
    const namesake = tagNamed(await readTags(tx), name);
    if (namesake && namesake.id !== id) throw new Refusal(`You already have “${namesake.name}”.`);
    await putTags(tx, [tag]);
  });

/** Every day with the first tag gets the second instead, and the first is gone. */
export const mergeTags = ({ database }, fromId, toId) =>
  database.write(async (tx) => {
    if (fromId === toId) return;
    await moveTagUses(tx, fromId, toId);
    await deleteTag(tx, fromId);
  });

export const eraseTag = ({ database }, id) => database.write((tx) => deleteTag(tx, id));
