import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { selectScreenshots } from "@/lib/store/report-form-slice";
import { advanceTime } from "@tests/support/render-app";

import { buildScreenshot, pressButton, renderForm } from "./support";

// In this viewport the 1000 x 2000 image is letterboxed to 300 x 600 at (100, 20).
const VIEWPORT = { x: 0, y: 0, width: 500, height: 640 };
const FIRST_MARK = { x: 0.1, y: 0.1, w: 0.4, h: 0.2 };
const SECOND_MARK = { x: 0.5, y: 0.5, w: 0.3, h: 0.4 };

function getCanvas() {
  return screen.getByLabelText(/^Screenshot with/);
}

async function openMarkup() {
  await pressButton(/^Screenshot 1/);
  fireEvent(getCanvas(), "layout", { nativeEvent: { layout: VIEWPORT } });
  await advanceTime(50);
}

async function renderMarkup(marks = []) {
  const app = await renderForm({ screenshots: [buildScreenshot("a.jpg", marks)] });
  await openMarkup();
  return app;
}

async function fireGesture(testId, events) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await advanceTime(50);
}

function drag([startX, startY], [endX, endY], finalState = State.END) {
  return fireGesture("draw", [
    { state: State.BEGAN, x: startX, y: startY },
    { state: State.ACTIVE, x: endX, y: endY },
    { state: finalState, x: endX, y: endY },
  ]);
}

function tap([x, y]) {
  return fireGesture(
    "tap",
    [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, x, y })),
  );
}

function getMarks({ store }) {
  return selectScreenshots(store.getState())[0].marks;
}

describe("Markup", () => {
  it("acceptance check 5: restores two marks, and a tap deletes one", async () => {
    const app = await renderForm();
    await pressButton("Add screenshot");
    await openMarkup();
    await drag([130, 80], [250, 200]);
    await drag([340, 560], [250, 320]);
    await pressButton("Done");

    await openMarkup();
    expect(screen.getByText("2 of 10")).toBeOnTheScreen();
    expect(getMarks(app)).toEqual([FIRST_MARK, SECOND_MARK]);
    await tap([190, 140]);

    expect(getMarks(app)).toEqual([SECOND_MARK]);
  });

  it("marks the pixels under the finger while zoomed in", async () => {
    const app = await renderMarkup();
    const focalPoint = { focalX: 100, focalY: 20 };
    await fireGesture("pinch", [
      { state: State.BEGAN, scale: 1, ...focalPoint },
      { state: State.ACTIVE, scale: 1, ...focalPoint },
      { state: State.ACTIVE, scale: 2, ...focalPoint },
      { state: State.END, scale: 2, ...focalPoint },
    ]);

    await drag([160, 140], [400, 380]);

    expect(getMarks(app)).toEqual([FIRST_MARK]);
  });

  it("adds no mark for a drag that the system cancels", async () => {
    const app = await renderMarkup();

    await drag([130, 80], [250, 200], State.CANCELLED);

    expect(getMarks(app)).toEqual([]);
  });

  it("stops at 10 marks and says so", async () => {
    const app = await renderMarkup(Array(9).fill(SECOND_MARK));

    await drag([130, 80], [250, 200]);
    await drag([130, 80], [250, 200]);

    expect(getMarks(app)).toHaveLength(10);
    expect(screen.getByText(/That's all 10 marks/)).toBeOnTheScreen();
  });

  it("undoes Clear", async () => {
    const app = await renderMarkup([FIRST_MARK, SECOND_MARK]);
    await pressButton("Clear");
    expect(getMarks(app)).toEqual([]);

    await pressButton("Undo");

    expect(getMarks(app)).toEqual([FIRST_MARK, SECOND_MARK]);
  });

  it("keeps a mark when the app is killed before Done", async () => {
    const app = await renderMarkup();
    await drag([130, 80], [250, 200]);

    expect(getMarks(await app.restart())).toEqual([FIRST_MARK]);
  });

  it("discards the changes on Close only after a confirmation", async () => {
    const app = await renderMarkup([SECOND_MARK]);
    await drag([130, 80], [250, 200]);

    await pressButton("Close");
    await pressButton("Discard changes");

    expect(getMarks(app)).toEqual([SECOND_MARK]);
    expect(app.getPathname()).toBe("/report");
  });

  it("asks before Android's back button leaves changed marks", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    await renderMarkup();
    await drag([130, 80], [250, 200]);

    const [, pressBack] = addListener.mock.lastCall;
    act(() => pressBack());

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("lets a screen reader add and delete marks", async () => {
    const app = await renderMarkup([FIRST_MARK]);

    for (const actionName of ["top", "delete-1"]) {
      fireEvent(getCanvas(), "accessibilityAction", { nativeEvent: { actionName } });
    }

    expect(getMarks(app)).toEqual([{ x: 0, y: 0, w: 1, h: 0.33 }]);
  });

  it("sends a link to an unknown screenshot to the form", async () => {
    const app = await renderForm({}, { url: "/markup?fileName=unknown.jpg" });

    expect(app.getPathname()).toBe("/report");
  });
});
