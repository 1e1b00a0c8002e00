import { fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { useState } from "react";

import { AppProviders } from "@/components/root/app-providers";
import { Button, Sheet, SheetHost } from "@/components/ui";
import { advanceTime } from "@tests/support/render-app";
import { createTestStore } from "@tests/support/test-store";

// The real sheet, from the sources that Metro bundles. With no layout, it mounts but never animates.
jest.mock("@gorhom/bottom-sheet", () => jest.requireActual("@gorhom/bottom-sheet/src"));

const INCLUDE_HIDDEN = { includeHiddenElements: true };

// The sheet warns that its scroll view has no native handle.
beforeAll(() => jest.spyOn(console, "warn").mockImplementation(() => undefined));

function ScreenWithSheet() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <SheetHost>
      <Button label="Toggle" onPress={() => setIsOpen(!isOpen)} />
      <Sheet isOpen={isOpen} title="Sheet title" onClose={() => setIsOpen(false)} />
    </SheetHost>
  );
}

async function toggleSheet() {
  fireEvent.press(screen.getByText("Toggle", INCLUDE_HIDDEN));
  await advanceTime(100);
}

async function renderOpenSheet() {
  const { services, store } = await createTestStore();
  const wrapper = (props) => <AppProviders services={services} store={store} {...props} />;
  renderRouter({ index: ScreenWithSheet }, { wrapper });
  await toggleSheet();
  expect(screen.getByText("Sheet title", INCLUDE_HIDDEN)).toBeOnTheScreen();
}

describe("the sheet host", () => {
  it("hides the screen from TalkBack while a sheet is open", async () => {
    await renderOpenSheet();

    const [hiddenView] = screen.UNSAFE_getAllByProps({
      importantForAccessibility: "no-hide-descendants",
    });
    expect(hiddenView.findByProps({ label: "Toggle" })).toBeDefined();
  });

  it("shows the screen again after the sheet", async () => {
    await renderOpenSheet();

    await toggleSheet();

    expect(screen.getByText("Toggle")).toBeOnTheScreen();
  });

  it("removes a sheet that was closed before it had opened", async () => {
    await renderOpenSheet();

    await toggleSheet();

    expect(screen.queryByText("Sheet title", INCLUDE_HIDDEN)).not.toBeOnTheScreen();
  });
});
