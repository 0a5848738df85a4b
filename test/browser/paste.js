/** Pastes into the note. The system's clipboard is left alone, since tests would share it. */
export const paste = (note, text, html = "") =>
  note.evaluate(
    (element, flavours) => {
      const clipboardData = new DataTransfer();
      Object.entries(flavours).forEach(([type, data]) => clipboardData.setData(type, data));
      const options = { clipboardData, bubbles: true, cancelable: true };
      element.dispatchEvent(new ClipboardEvent("paste", options));
    },
    { "text/plain": text, "text/html": html },
  );
