import { validateStaffField } from "./field-rules";

it.each([
  ["10 spaces, since a password is never trimmed", " ".repeat(10), null],
  ["9 emoji, which are 18 UTF-16 units", "🔑".repeat(9), "too_short"],
  ["72 bytes", "ż".repeat(36), null],
  ["74 bytes in 37 characters", "ż".repeat(37), "too_long"],
])("validates a new password of %s", (_description, password, expected) => {
  expect(validateStaffField("newPassword", password)).toBe(expected);
});

it.each([
  ["", null],
  ["news.example/story", null],
  ["javascript:alert(1)", "invalid_url"],
])("validates the optional public link %j", (url, expected) => {
  expect(validateStaffField("checkedUrl", url)).toBe(expected);
});
