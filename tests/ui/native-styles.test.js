import { fireEvent, screen } from "@testing-library/react-native";

import { FONTS, PALETTES } from "@/lib/theme/tokens";
import { buildVerdicts, createVerdictApi, pressByRole } from "@tests/reader/support";
import { setUpNativeStyles } from "@tests/support/native-styles";
import { renderApp } from "@tests/support/render-app";

setUpNativeStyles();

function renderVerdicts() {
  return renderApp({ api: createVerdictApi(buildVerdicts(1)) });
}

function getCard() {
  return screen.getByRole("button", { name: /Claim 1/ });
}

describe("class names on a phone", () => {
  it("give a card its color, radius and padding", async () => {
    await renderVerdicts();

    expect(getCard()).toHaveStyle({
      backgroundColor: PALETTES.light.surface,
      borderRadius: 16,
      padding: 16,
    });
  });

  it("give text its font and size", async () => {
    await renderVerdicts();

    expect(screen.getByText("Claim 1")).toHaveStyle({
      fontFamily: FONTS.heading,
      fontSize: 17,
      lineHeight: 23,
    });
  });

  it("show that a card is pressed", async () => {
    await renderVerdicts();

    fireEvent(getCard(), "pressIn");

    expect(getCard().props.style.opacity).toBeCloseTo(0.7);
  });

  it("recolor a mounted screen when the appearance changes", async () => {
    await renderVerdicts();

    await pressByRole("tab", "Settings");
    await pressByRole("radio", "Dark");
    await pressByRole("tab", "Verdicts");

    expect(getCard()).toHaveStyle({ backgroundColor: PALETTES.dark.surface });
  });

  it("do not remount a field when it gains focus", async () => {
    await renderApp({ url: "/search" });
    const expected = screen.getByLabelText("Search verdicts");

    fireEvent(expected, "focus");

    expect(screen.getByLabelText("Search verdicts")).toBe(expected);
  });
});
