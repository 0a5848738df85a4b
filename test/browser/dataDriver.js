/** Presses the button, and gives the path of the file that reaches the share sheet. */
export async function sharedBy(page, button) {
  const [download] = await Promise.all([page.waitForEvent("download"), button.click()]);
  return download.path();
}

/** Presses Restore's button for choosing, and picks a path or a `{ name, mimeType, buffer }`. */
export async function chooseFile(page, file) {
  const button = page.getByRole("button", { name: /^Choose (a|another) file$/ });
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button.click()]);
  await chooser.setFiles(file);
}

/** Picks a file of this text or these bytes, whose name tells nothing. */
export const chooseContent = (page, content) =>
  chooseFile(page, {
    name: "export",
    mimeType: "application/octet-stream",
    buffer: Buffer.from(content),
  });

/** From Settings, up to the last press. */
export async function prepareToErase(app) {
  await app.button("Delete all data").click();
  await app.textbox("Type DELETE to confirm").fill("DELETE");
}
