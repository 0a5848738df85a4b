import { test as base, expect } from "@playwright/test";
import { serveExport } from "../../scripts/browser";
import { drive } from "./driver";

export { expect };

export const test = base.extend({
  // DAYHUE_URL points the tests at a running `npm run dev` instead of the built export.
  site: [
    async ({ browserName: _ }, provide) => {
      const site = process.env.DAYHUE_URL ? { url: process.env.DAYHUE_URL } : await serveExport();
      await provide(site.url);
      site.close?.();
    },
    { scope: "worker" },
  ],
  baseURL: ({ site }, provide) => provide(site),

  /** A pattern for the console errors that a test brings about on purpose. Any other fails it. */
  expectedErrors: [null, { option: true }],

  app: [
    async ({ page, expectedErrors }, provide) => {
      const errors = [];
      page.on("pageerror", (error) => errors.push(error.stack ?? error.message));
      page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
      await provide(drive(page));
      expect(errors.filter((error) => !expectedErrors?.test(error))).toEqual([]);
    },
    { auto: true },
  ],
});
