import { sqlite as realSqlite } from "../../device/sqlite";
import { controls } from "../controls";

const failingWhen = (disk, call) => async (sql, params) => {
  if (controls.getState().disk === disk) throw new Error(`The disk is ${disk}.`);
  return call(sql, params);
};

/** The real SQLite, on a disk that the panel can fill up or make unreadable. */
export const sqlite = {
  ...realSqlite,
  async open() {
    const connection = await realSqlite.open();
    return {
      ...connection,
      run: failingWhen("full", connection.run),
      all: failingWhen("unreadable", connection.all),
    };
  },
};
