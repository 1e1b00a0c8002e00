import { screen } from "@testing-library/react-native";

import { buildVerdict } from "@tests/support/fixtures";
import { renderApp } from "@tests/support/render-app";

import { buildVerdicts, createVerdictApi, pullToRefresh, scrollToCard } from "./support";

const mockRenderedTitles = [];

// A Profiler inside the card's memo boundary records each commit in which that card rendered.
jest.mock("@/components/ui/text", () => {
  const { Profiler } = require("react");
  const actualModule = jest.requireActual("@/components/ui/text");

  function Text(props) {
    return (
      <Profiler
        id="text"
        onRender={() => /^Claim/.test(props.children) && mockRenderedTitles.push(props.children)}
      >
        <actualModule.Text {...props} />
      </Profiler>
    );
  }
  return { ...actualModule, Text };
});

beforeEach(() => {
  mockRenderedTitles.length = 0;
});

describe("card rendering", () => {
  it("renders each of 1,000 cards once while scrolling through them", async () => {
    const verdicts = buildVerdicts(1000);
    await renderApp({ api: createVerdictApi(verdicts) });

    for (let index = 9; index <= 990; index += 9) await scrollToCard(index);

    expect(screen.getByText("Claim 1000")).toBeOnTheScreen();
    const expected = verdicts.map(({ claimTitle }) => claimTitle);
    expect([...mockRenderedTitles].sort()).toEqual(expected.sort());
  });

  it("renders only the new card when a refresh adds one", async () => {
    const verdicts = buildVerdicts(5);
    await renderApp({ api: createVerdictApi(verdicts) });
    mockRenderedTitles.length = 0;

    verdicts.unshift(buildVerdict({ claimTitle: "Claim 0" }));
    await pullToRefresh();

    expect(mockRenderedTitles).toEqual(["Claim 0"]);
  });
});
