import { createMemoryPhotoStore } from "../../dev/standIns/memoryPhotoStore";
import { serve } from "../../scripts/browser";
import { createHttpPhotoStore, createSecurePhotoStore } from "../../server/httpPhotoStore";
import { anInstall, anUpload, eventually } from "../../test/backup";
import { testPhotoStore } from "../../test/photoStoreSuite";

describe("the in-memory PhotoStore", () => testPhotoStore(createMemoryPhotoStore));

describe("the HTTP PhotoStore", () => {
  let site;
  afterEach(() => {
    jest.useRealTimers();
    site.close();
  });

  async function failureAgainst(answer) {
    site = await serve(answer);
    return createHttpPhotoStore(site.url)
      .upload({ ...anInstall(), ...anUpload() })
      .catch((error) => error);
  }

  test.each([
    [413, {}, { reason: "refused", retryAfter: 0 }],
    [429, { "Retry-After": "90" }, { reason: "busy", retryAfter: 90_000 }],
    [429, { "Retry-After": "soon" }, { reason: "busy", retryAfter: 0 }],
    [503, { "Retry-After": "Fri, 01 Jan 2100 00:00:00 GMT" }, { retryAfter: 86_400_000 }],
    [404, {}, { reason: "unreachable" }],
    [302, { Location: "/elsewhere" }, { reason: "unreachable" }],
    [507, {}, { reason: "full" }],
    [200, {}, { reason: "unreachable" }],
  ])("reads an empty %d with %j as %j", async (status, headers, failure) => {
    const answer = (_request, response) => response.writeHead(status, headers).end("{}");
    expect(await failureAgainst(answer)).toMatchObject(failure);
  });

  test("gives up on a server that is silent for a minute", async () => {
    jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });
    const silence = jest.fn();
    const failure = failureAgainst(silence);
    await eventually(() => expect(silence).toHaveBeenCalled());
    jest.advanceTimersByTime(60_000);
    expect(await failure).toMatchObject({ reason: "unreachable" });
  });
});

test("a release backs up over https, or not at all", () => {
  expect(createSecurePhotoStore("https://backup.example")).not.toBeNull();
  for (const address of [undefined, "", "http://backup.example", "backup.example"]) {
    expect(createSecurePhotoStore(address)).toBeNull();
  }
});
