import { detectionRate, falseClaimRate } from "../../../dev/simulation";

test.each([30, 90, 180, 365])("at most 5%% of journals of %i days get a false claim", (days) => {
  expect(falseClaimRate({ days, journals: 200, seed: "noise" })).toBeLessThanOrEqual(0.05);
});

test.each([
  [180, 0.7],
  [365, 0.95],
])("at %i days a real effect is called clear in at least %d of journals", (days, least) => {
  expect(detectionRate({ days, journals: 100, seed: "effect" })).toBeGreaterThanOrEqual(least);
});
