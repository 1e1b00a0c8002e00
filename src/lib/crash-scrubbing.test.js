import { scrubEvent } from "./crash-scrubbing";

describe("scrubEvent", () => {
  it.each([
    ["Rejected żaneta+1@poczta.example today", "Rejected [email] today"],
    ["Header Bearer abc.def", "Header [token]"],
    ["Expired eyJhbGci.eyJzdWIi.c2ln", "Expired [token]"],
    ["Cannot read file:///data/screenshots/1.jpg", "Cannot read [url]"],
    ["GET https://lakmus.example/media/1?signature=a failed", "GET [url] failed"],
  ])("redacts %s", (value, expected) => {
    const actual = scrubEvent({ message: value, exception: { values: [{ value }] } });

    expect([actual.message, actual.exception.values[0].value]).toEqual([expected, expected]);
  });

  it("drops the fields that can hold application data", () => {
    const data = { email: "reader@mail.example" };
    const event = {
      release: "1.0.0",
      user: data,
      request: data,
      extra: data,
      breadcrumbs: [data],
      contexts: { AxiosError: data, os: { name: "iOS" } },
    };

    expect(scrubEvent(event)).toEqual({ release: "1.0.0", contexts: { os: { name: "iOS" } } });
  });
});
