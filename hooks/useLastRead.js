import { useState } from "react";

/** A query's value, or while that is being read, the value of the query before it. */
export function useLastRead(value) {
  const [last, setLast] = useState(value);
  if (value !== undefined && value !== last) setLast(value);
  return value ?? last;
}
