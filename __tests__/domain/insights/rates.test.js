import { detectionRate, falseClaimRate } from "../../../dev/simulation";

test.each([30, 90, 180, 365])("at most 5%% of journals of %i days get a false claim", (days) => {
  expect(falseClaimRate({ days, journals: 200, seed: "noise" })).toBeLessThanOrEqual(0.05);
});

test("a run of weeks gets no credit for a good spell that it falls in", () => {
  const life = { days: 365, spells: true };
  expect(falseClaimRate({ ...life, journals: 300, seed: "spells" })).toBeLessThanOrEqual(0.05);
});

test.each([
  [180, 0.7],
  [365, 0.95],
])("at %i days a real effect is called clear in at least %d of journals", (days, least) => {
  expect(detectionRate({ days, journals: 100, seed: "effect" })).toBeGreaterThanOrEqual(least);
});
