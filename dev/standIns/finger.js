const SLOP = 14;

/** A finger that has been dragged presses nothing when it lifts, but a mouse still clicks. */
export function dragLikeAFinger() {
  let start;
  const remember = (event) => (start = event);
  function swallowIfDragged(click) {
    if (click.pointerType !== "mouse") return;
    if (Math.hypot(click.x - start.x, click.y - start.y) <= SLOP) return;
    click.stopPropagation();
    click.preventDefault();
  }
  window.addEventListener("pointerdown", remember, { capture: true });
  window.addEventListener("click", swallowIfDragged, { capture: true });
}
