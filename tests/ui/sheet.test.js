import { act, fireEvent, screen } from "@testing-library/react-native";
import { router, Stack } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import { useState } from "react";
import { BackHandler } from "react-native";

import { AppProviders } from "@/components/root/app-providers";
import { SelectField } from "@/components/ui";
import { advanceTime } from "@tests/support/render-app";
import { createTestStore } from "@tests/support/test-store";

const OPTIONS = [
  { value: "health", label: "Health" },
  { value: "science", label: "Science" },
];

function CategoryForm() {
  const [value, setValue] = useState("health");
  return <SelectField label="Category" value={value} options={OPTIONS} onChange={setValue} />;
}

async function renderOpenSheet() {
  const { services, store } = await createTestStore();
  const wrapper = (props) => <AppProviders services={services} store={store} {...props} />;
  renderRouter({ _layout: () => <Stack />, index: CategoryForm, other: () => null }, { wrapper });
  fireEvent.press(screen.getByRole("button", { name: "Category: Health" }));
  await screen.findByRole("radio", { name: "Science" });
}

describe("a sheet", () => {
  it("closes after a choice", async () => {
    await renderOpenSheet();

    fireEvent.press(screen.getByRole("radio", { name: "Science" }));
    await advanceTime(1000);

    expect(screen.getByRole("button", { name: "Category: Science" })).toBeOnTheScreen();
    expect(screen.queryByRole("radio")).not.toBeOnTheScreen();
  });

  it("closes when another screen comes to the front", async () => {
    await renderOpenSheet();

    act(() => router.push("/other"));

    expect(screen.queryByRole("radio", { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  it("closes on the hardware back button", async () => {
    const addEventListener = jest.spyOn(BackHandler, "addEventListener");
    await renderOpenSheet();

    const [, handleBackPress] = addEventListener.mock.lastCall;
    act(() => void handleBackPress());
    await advanceTime(1000);

    expect(screen.queryByRole("radio")).not.toBeOnTheScreen();
  });
});
