import "expo-router/testing-library";

import { configure } from "@testing-library/react-native";

import { runCleanups } from "./cleanups";

// The router's test library replaces Reanimated with a partial mock. Screens use the real one.
jest.dontMock("react-native-reanimated");
require("react-native-reanimated").setUpTests();

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);

// A sheet opens and closes by measuring itself, which Jest cannot do. Playwright runs the real one.
jest.mock("@gorhom/bottom-sheet", () => require("@gorhom/bottom-sheet/mock"));

jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }));

jest.mock("expo-font", () => ({ ...jest.requireActual("expo-font"), isLoaded: () => true }));

jest.mock("expo-localization", () => ({ useLocales: jest.fn(() => [{ languageCode: "en" }]) }));

// Jest has no layout, so lists get a 400 x 900 viewport and rows of height 100.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 400, height: 900 });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
  };
});

configure({ asyncUtilTimeout: 3000 });

afterEach(runCleanups);
