import { writeWelcomedBack } from "../storage/memories";

/** Puts the welcome away. The days that it offered are not brought up again. */
export const dismissWelcome = ({ database, ports }) =>
  database.write((tx) => writeWelcomedBack(tx, ports.clock.today()));
