/** The keyboard's focus plays the screen reader's. It is never taken from a box that is in use. */
export const focus = {
  moveTo(view) {
    requestAnimationFrame(() => {
      if (document.activeElement.matches("body, [inert] *")) view?.focus({ preventScroll: true });
    });
  },
};
