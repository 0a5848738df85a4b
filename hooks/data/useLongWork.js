import { useEffect, useRef, useState } from "react";
import { usePorts } from "../../context/journal";
import { Cancelled } from "../../domain/progress";

const MS_BETWEEN_FRAMES = 80;

const nextTurn = () => new Promise((resolve) => setTimeout(resolve));

/**
 * `run(work)` calls `work(report)`, unless some is under way. `progress` is `{ stage, share }` from
 * its first report to its end. Leaving the screen cancels it, as `cancel` does.
 */
export function useLongWork() {
  const { clock } = usePorts();
  const [progress, setProgress] = useState(null);
  const running = useRef(null);

  useEffect(() => () => running.current?.abort(), []);

  async function run(work) {
    if (running.current) return;
    running.current = new AbortController();
    const { signal } = running.current;
    let drawnAt = -Infinity;

    async function report(stage, share) {
      if (clock.elapsed() - drawnAt > MS_BETWEEN_FRAMES) {
        setProgress({ stage, share });
        await nextTurn();
        drawnAt = clock.elapsed();
      }
      if (signal.aborted) throw new Cancelled();
    }

    try {
      await work(report);
    } finally {
      running.current = null;
      setProgress(null);
    }
  }

  return { progress, run, cancel: () => running.current?.abort() };
}
