import { fireEvent, screen } from "@testing-library/react-native";
import { useLocales } from "expo-localization";

import { PALETTES } from "@/lib/theme/tokens";
import { addCleanup } from "@tests/support/cleanups";
import { advanceTime, renderApp } from "@tests/support/render-app";

import { buildVerdicts, createVerdictApi, pressByRole } from "./support";

describe("language", () => {
  it("acceptance check 11: switches labels and category names from English to Polish", async () => {
    await renderApp({ api: createVerdictApi(buildVerdicts(1)) });
    await pressByRole("tab", "Settings");
    await pressByRole("radio", "English");
    expect(screen.getByText("Appearance")).toBeOnTheScreen();

    await pressByRole("radio", "Polski");
    expect(screen.getByText("Wygląd")).toBeOnTheScreen();

    await pressByRole("tab", "Werdykty");
    expect(screen.getByRole("radio", { name: "Gospodarka" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /Claim 1/ })).toHaveTextContent(
      /Fałsz.*4 mar 2025.*Zdrowie/,
    );
  });

  it("keeps the chosen language after a restart", async () => {
    const app = await renderApp({ url: "/settings" });
    await pressByRole("radio", "Polski");

    await app.restart({ url: "/settings" });

    expect(screen.getByRole("radio", { name: "Polski" })).toBeChecked();
  });

  it("follows the first supported language of the phone", async () => {
    useLocales.mockReturnValue([{ languageCode: "uk" }, { languageCode: "pl" }]);
    addCleanup(() => useLocales.mockReturnValue([{ languageCode: "en" }]));

    await renderApp();

    expect(screen.getByRole("tab", { name: "Ustawienia" })).toBeOnTheScreen();
  });
});

describe("Settings", () => {
  it("applies the dark palette", async () => {
    await renderApp({ url: "/settings" });

    await pressByRole("radio", "Dark");

    expect(screen.getByText("Appearance")).toHaveStyle({ color: PALETTES.dark.foreground });
  });

  it.each([
    ["About Lakmus", "A litmus test for what you read online"],
    ["How we rate claims", "Unverifiable"],
    ["Your e-mail and privacy", "Used once, then deleted"],
  ])("opens %s", async (title, expectedText) => {
    await renderApp({ url: "/settings" });

    await pressByRole("button", title);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("links the privacy policy, as the stores require", async () => {
    const { services } = await renderApp({ url: "/privacy" });

    await pressByRole("link", "Privacy policy");

    const expected = `${services.apiBaseUrl}/privacy?lang=en`;
    expect(services.linking.openUrl).toHaveBeenCalledWith(expected);
  });

  it.each(["longPress", "accessibilityAction"])(
    "opens the staff area on %s of the version",
    async (eventName) => {
      const app = await renderApp({ url: "/settings" });

      fireEvent(screen.getByRole("button", { name: /^Lakmus/ }), eventName);
      await advanceTime(50);

      expect(app.getPathname()).toMatch(/^\/staff/);
    },
  );
});
