const SECONDS = [5, 30, 120, 600];

/** The milliseconds to wait after that many failures in a row. The last step repeats. */
export const retryDelay = (failures) => SECONDS[Math.min(failures, SECONDS.length) - 1] * 1000;
