import { act, screen } from "@testing-library/react-native";

import { staffSessionStarted } from "@/lib/store/staff-session-slice";
import { buildVerdict } from "@tests/support/fixtures";
import { renderApp } from "@tests/support/render-app";

import {
  buildVerdicts,
  createVerdictApi,
  pressByRole,
  pressText,
  pullToRefresh,
  restartOffline,
} from "./support";

const RETRACTION = { reason: "The source was forged.", createdAt: "2025-03-09T12:00:00Z" };

function renderVerdict(verdict, options) {
  return renderApp({ url: `/verdict/${verdict.id}`, api: createVerdictApi([verdict]), ...options });
}

describe("links", () => {
  it.each(["lakmus://verdict/", "https://lakmus.example/verdict/"])(
    "acceptance check 8: opens Verdict detail from %s<id>",
    async (prefix) => {
      const verdict = buildVerdict();
      await renderVerdict(verdict, { launchUrl: prefix + verdict.id });

      expect(await screen.findByRole("heading", { name: verdict.claimTitle })).toBeOnTheScreen();
    },
  );

  it("goes back to Verdicts from a link that started the app", async () => {
    const verdict = buildVerdict();
    const app = await renderVerdict(verdict, { launchUrl: `lakmus://verdict/${verdict.id}` });

    await pressByRole("button", "Back");

    expect(app.getPathname()).toBe("/");
  });

  it("opens a link that arrives over another verdict", async () => {
    const verdicts = buildVerdicts(2);
    const addEventListener = jest.spyOn(jest.requireMock("expo-linking"), "addEventListener");
    await renderVerdict(verdicts[0], { api: createVerdictApi(verdicts) });

    const [, notifyUrl] = addEventListener.mock.lastCall;
    await act(() => notifyUrl({ url: `https://lakmus.example/verdict/${verdicts[1].id}?lang=pl` }));

    expect(await screen.findByRole("heading", { name: "Claim 2" })).toBeOnTheScreen();
  });

  it("leads from an unknown verdict back to the list", async () => {
    const app = await renderVerdict(buildVerdict(), { url: "/verdict/unknown" });
    expect(await screen.findByText("Verdict not found")).toBeOnTheScreen();

    await pressByRole("button", "Back to verdicts");

    expect(app.getPathname()).toBe("/");
  });

  it("leads from an unknown route back to the list", async () => {
    const app = await renderApp({ url: "/no/such/route" });
    expect(await screen.findByText("Page not found")).toBeOnTheScreen();

    await pressByRole("button", "Back to verdicts");

    expect(app.getPathname()).toBe("/");
  });
});

describe("Verdict detail", () => {
  it("shows every field of a verdict", async () => {
    await renderVerdict(buildVerdict());

    const expectedTexts = [
      "Health · 4 March 2025",
      "False",
      "Can antibiotics really end the flu?",
      "wellness.example",
      "Flu is caused by a virus.",
      "Antibiotics act on bacteria.",
      "Antimicrobial resistance",
      "Test Expert",
      "Expert",
    ];
    for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it("opens the checked publication in the browser", async () => {
    const { services } = await renderVerdict(buildVerdict());

    await pressByRole("link", /wellness.example/);

    expect(services.linking.openUrl).toHaveBeenCalledWith("https://wellness.example/p/8841");
  });

  it("refuses to open a source that is not an http(s) link", async () => {
    const { services } = await renderVerdict(
      buildVerdict({ sources: [{ title: "Call us", url: "tel:123" }] }),
    );

    await pressByRole("link", /Call us/);

    expect(services.linking.openUrl).not.toHaveBeenCalled();
    expect(screen.getByText("Couldn't open the link")).toBeOnTheScreen();
  });

  it("shares the rating, the claim and the link", async () => {
    const verdict = buildVerdict();
    const { services } = await renderVerdict(verdict);

    await pressByRole("button", "Share");

    const expected = `False: “Antibiotics cure the flu”\n${verdict.shareUrl}`;
    expect(services.outgoingShare.shareText).toHaveBeenCalledWith(expected);
  });

  it("hides the sections that a verdict lacks", async () => {
    await renderVerdict(
      buildVerdict({ question: "", checkedUrl: "", body: "", sources: [], author: null }),
    );

    const headings = screen.getAllByRole("heading").map((heading) => heading.props.children);
    expect(headings).toEqual(["Verdict", "Antibiotics cure the flu"]);
  });

  it("credits and links the publisher of an imported verdict", async () => {
    const publisher = { name: "Example Checks", url: "https://checks.example" };
    const { services } = await renderVerdict(buildVerdict({ publisher, author: null }));

    await pressByRole("link", /Checked by Example Checks/);

    expect(services.linking.openUrl).toHaveBeenCalledWith(publisher.url);
    expect(screen.queryByText("What we found")).not.toBeOnTheScreen();
  });

  it("says that the source of an imported verdict is the full review", async () => {
    const publisher = { name: "Example Checks", url: "https://checks.example" };
    const sources = [{ title: "checks.example", url: "https://checks.example/reviews/1" }];
    await renderVerdict(buildVerdict({ publisher, sources }));

    expect(screen.getByRole("link", { name: /Read the full review/ })).toBeOnTheScreen();
  });

  it("loads a correction on pull to refresh", async () => {
    const verdict = buildVerdict();
    await renderVerdict(verdict);

    verdict.value = "misleading";
    await pullToRefresh();

    expect(screen.getByText("Misleading")).toBeOnTheScreen();
  });

  it("marks a long retracted claim above its text too", async () => {
    const claimTitle = "Antibiotics cure the flu. ".repeat(10);
    await renderVerdict(buildVerdict({ claimTitle, value: null, retraction: RETRACTION }));

    expect(screen.getAllByText("Retracted")).toHaveLength(2);
  });

  it("shows a correction with its date", async () => {
    const corrections = [{ note: "We fixed a date.", createdAt: "2025-03-06T12:00:00Z" }];
    await renderVerdict(buildVerdict({ corrections }));

    expect(screen.getByText("We fixed a date.")).toBeOnTheScreen();
    expect(screen.getByText("Corrected 6 March 2025")).toBeOnTheScreen();
  });

  it("shows the reason for a retraction in place of the rating", async () => {
    await renderVerdict(buildVerdict({ value: null, retraction: RETRACTION }));

    expect(screen.getByText(RETRACTION.reason)).toBeOnTheScreen();
    expect(screen.queryByText("False")).not.toBeOnTheScreen();
  });

  it("offers no editing to a reader", async () => {
    await renderVerdict(buildVerdict());

    expect(screen.queryByRole("button", { name: "Edit verdict" })).not.toBeOnTheScreen();
  });

  it("offers editing to signed-in staff", async () => {
    const user = { id: "1", displayName: "Test Editor", role: "editor" };
    await renderVerdict(buildVerdict(), {
      actions: [staffSessionStarted({ token: "token", user })],
    });

    expect(screen.getByRole("button", { name: "Edit verdict" })).toBeOnTheScreen();
  });
});

describe("a verdict that changed after its card was loaded", () => {
  async function openChangedVerdict(changes) {
    const verdicts = buildVerdicts(1);
    const app = await renderApp({ api: createVerdictApi(verdicts) });
    verdicts[0] = { ...verdicts[0], ...changes };
    await pressText("Claim 1");
    await pressByRole("button", "Back");
    return app;
  }

  it("updates the card in the list", async () => {
    await openChangedVerdict({ value: "misleading" });

    expect(screen.getByRole("button", { name: /Claim 1/ })).toHaveTextContent(/Misleading/);
  });

  it("updates the saved card", async () => {
    await restartOffline(await openChangedVerdict({ value: "misleading" }));

    expect(screen.getByRole("button", { name: /Claim 1/ })).toHaveTextContent(/Misleading/);
  });

  it("removes the card after a retraction", async () => {
    await openChangedVerdict({ value: null, retraction: RETRACTION });

    expect(screen.queryByText("Claim 1")).not.toBeOnTheScreen();
  });
});
