const MINUTE = 60_000;

/** Midnight falls on a whole minute in every zone, so looking each minute also catches travel. */
export function followToday({ ports: { clock, lifecycle }, today }) {
  let timer;
  function look() {
    clearTimeout(timer);
    today.setState(clock.today(), true);
    timer = setTimeout(look, MINUTE - (clock.now().getTime() % MINUTE));
  }
  look();
  const unsubscribe = lifecycle.subscribe(look);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
