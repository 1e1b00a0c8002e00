import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { State } from "react-native-gesture-handler";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { createReportForm } from "@/lib/report/report-form";
import { draftSaved } from "@/lib/store/drafts-slice";
import { advanceTime, renderApp } from "@tests/support/render-app";

import {
  buildScreenshot,
  createFilesFor,
  fillFields,
  getField,
  pressButton,
  renderForm,
} from "./support";

const mockOnRender = jest.fn();

// The Profiler is inside the component's memo boundary, so it reports each render of the component.
function mockProfileExport(modulePath, exportName, getId) {
  const { Profiler } = require("react");
  const Component = jest.requireActual(modulePath)[exportName];
  return {
    [exportName]: (props) => (
      <Profiler id={getId(props)} onRender={(id) => mockOnRender(id)}>
        <Component {...props} />
      </Profiler>
    ),
  };
}

jest.mock("@/components/report/screenshot-image", () =>
  mockProfileExport(
    "@/components/report/screenshot-image",
    "ScreenshotImage",
    ({ screenshot }) => screenshot.fileName,
  ),
);
jest.mock("@/components/markup/zoomed-image", () =>
  mockProfileExport("@/components/markup/zoomed-image", "ZoomedImage", () => "canvas"),
);

function takeRenderedIds() {
  const ids = new Set(mockOnRender.mock.calls.flat());
  mockOnRender.mockClear();
  return [...ids];
}

beforeEach(() => mockOnRender.mockClear());

describe("rendering", () => {
  it("leaves the thumbnails alone while the user types", async () => {
    await renderForm({ screenshots: [buildScreenshot("a.jpg"), buildScreenshot("b.jpg")] });
    expect(takeRenderedIds()).toEqual(["a.jpg", "b.jpg"]);

    fireEvent(getField("question"), "focus");
    for (const question of ["I", "Is it", "Is it really true?"]) {
      fillFields({ question });
      await advanceTime(500);
    }

    expect(takeRenderedIds()).toEqual([]);
  });

  it("renders only the changed row among 200 drafts", async () => {
    const drafts = Array.from({ length: 200 }, (_, index) =>
      createReportForm({
        question: `Draft ${index}`,
        screenshots: [buildScreenshot(`${index}.jpg`)],
      }),
    );
    const { store } = await renderApp({
      url: "/drafts",
      services: { imageFiles: createFilesFor(drafts.flatMap(({ screenshots }) => screenshots)) },
      actions: drafts.map((draft, index) =>
        draftSaved(draft, new Date(index * 1000).toISOString()),
      ),
    });
    await advanceTime(500);
    expect(takeRenderedIds().length).toBeLessThan(30);

    act(() => store.dispatch(draftSaved({ ...drafts[199], question: "Edited" })));
    await advanceTime(500);

    expect(takeRenderedIds()).toEqual(["199.jpg"]);
  });

  it("does not render the canvas while a mark is being drawn", async () => {
    await renderForm({ screenshots: [buildScreenshot("a.jpg")] });
    await pressButton(/^Screenshot 1/);
    const layout = { width: 500, height: 640 };
    fireEvent(screen.getByLabelText(/^Screenshot with/), "layout", { nativeEvent: { layout } });
    await advanceTime(50);
    expect(takeRenderedIds()).toContain("canvas");
    const { handlerTag } = getByGestureTestId("draw");
    async function emitEvent(eventName, event) {
      act(() => DeviceEventEmitter.emit(eventName, { handlerTag, ...event }));
      await advanceTime(16);
    }

    await emitEvent("onGestureHandlerStateChange", {
      oldState: State.UNDETERMINED,
      state: State.BEGAN,
      x: 130,
      y: 80,
    });
    await emitEvent("onGestureHandlerStateChange", {
      oldState: State.BEGAN,
      state: State.ACTIVE,
      x: 140,
      y: 90,
    });
    for (let offset = 0; offset < 30; offset += 1) {
      await emitEvent("onGestureHandlerEvent", {
        state: State.ACTIVE,
        x: 150 + offset,
        y: 100 + offset,
      });
    }
    expect(takeRenderedIds()).toEqual([]);
    await emitEvent("onGestureHandlerStateChange", {
      oldState: State.ACTIVE,
      state: State.END,
      x: 200,
      y: 150,
    });

    expect(screen.getByText("1 of 10")).toBeOnTheScreen();
  });
});
