/** Opens the browser's file chooser, and resolves to the chosen files: none if it is cancelled. */
export const chooseFiles = (attributes) =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), attributes);
    input.type = "file";
    input.hidden = true;
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve([...input.files]);
    };
    document.body.append(input);
    input.click();
  });
