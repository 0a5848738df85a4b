import { installOfCode, recoveryCodeOf } from "../../../domain/backup/recoveryCode";

const install = { installId: "0a1b2c3d-4e5f-4061-8273-948596a7b8c9", key: "01234567".repeat(8) };
const code = `0a1b2c3d 4e5f4061 82739485 96a7b8c9${" 01234567".repeat(8)}`;

test("a code is the id and then the key", () => {
  expect(recoveryCodeOf(install)).toBe(code);
});

test.each([
  ["as it was shown", code],
  ["in capitals, on several lines", code.toUpperCase().replaceAll(" ", "\n")],
  ["with letters for 0 and 1", code.replaceAll("0", "O").replaceAll("1", "l")],
  ["as the bare id and key", ` ${install.installId} ${install.key} `],
])("a code is read %s", (_, typed) => {
  expect(installOfCode(typed)).toEqual(install);
});

test.each([
  [" ", "Paste or type your recovery code."],
  [code.slice(1), "A recovery code has 96 characters. This has 95."],
  [code.replace("a", "x"), "A recovery code holds only digits and the letters a to f."],
])("%p is refused", (typed, message) => {
  expect(() => installOfCode(typed)).toThrow(message);
});
