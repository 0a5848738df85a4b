import { PICKER_GRACE_SEC, isGraceOver } from "../domain/lock";

/** Runs `pick`, which opens one of the system's pickers. Choosing there is not leaving Dayhue. */
export function whilePicking({ lock }, pick) {
  lock.setState({ isPicking: true });
  return pick().finally(() => lock.setState({ isPicking: false }));
}

/** Locks on return from too long in the background. A system prompt is not the background. */
export function followAbsences({ ports: { clock, lifecycle }, settings, lock }) {
  const readClocks = () => ({ wall: clock.now().getTime(), steady: clock.elapsed() });
  let left = null;

  function look(appState) {
    const { lockEnabled, lockGraceSec } = settings.getState();
    const { isAway, isPicking } = lock.getState();
    // Android's picker sends the app straight to the background, and hides whether the person then
    // leaves, so its grace is longer but still ends. Leaving on iOS passes through "inactive" first.
    const graceSec = isPicking && !isAway ? PICKER_GRACE_SEC : lockGraceSec;
    if (appState === "background") left ??= { ...readClocks(), graceSec };
    if (appState !== "active") return lock.setState({ isAway: true });

    if (lockEnabled && left && isGraceOver(left, readClocks(), left.graceSec)) {
      lock.setState(({ lockings }) => ({ isLocked: true, lockings: lockings + 1 }));
    }
    left = null;
    // What was picked may take long to arrive, and leaving meanwhile is really leaving.
    lock.setState({ isAway: false, isPicking: false });
  }

  look(lifecycle.current());
  return lifecycle.subscribe(look);
}
