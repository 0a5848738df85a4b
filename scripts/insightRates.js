// npm run -s insight-rates -- [--journals 2000] [--seed SEED]
// Prints the table of docs/figures.md, from fresh simulated journals unless given a seed.
import { parseArgs } from "node:util";
import { detectionRate, falseClaimRate } from "../dev/simulation";

const LENGTHS = [30, 90, 180, 365];
const ROWS = {
  "A false claim": falseClaimRate,
  "… with 3 days in 10 unrated": (life) => falseClaimRate({ ...life, unrated: 0.3 }),
  "… with seasons and a few awful days": (life) =>
    falseClaimRate({ ...life, season: 1, awful: 0.04 }),
  "… with spells and runs of weeks": (life) => falseClaimRate({ ...life, spells: true }),
  "A real effect called clear": detectionRate,
  "… when it comes in runs": (life) => detectionRate({ ...life, rhythm: "runs" }),
};

const { seed, journals } = parseArgs({
  options: {
    journals: { type: "string", default: "2000" },
    seed: { type: "string", default: String(Date.now()) },
  },
}).values;

const printRow = (cells) => console.log(`| ${cells.join(" | ")} |`);

console.log(`${journals} journals a cell, seed ${seed}\n`);
printRow(["Journals with", ...LENGTHS.map((days) => `${days} days`)]);
printRow(["---", ...LENGTHS.map(() => "--:")]);
for (const [name, rateOf] of Object.entries(ROWS)) {
  const rates = LENGTHS.map((days) =>
    rateOf({ days, journals: Number(journals), seed: `${seed} ${name} ${days}` }),
  );
  printRow([name, ...rates.map((rate) => `${(100 * rate).toFixed(1)}%`)]);
}
