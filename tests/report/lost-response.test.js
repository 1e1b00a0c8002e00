import { screen } from "@testing-library/react-native";

import { selectSentReports } from "@/lib/store/sent-reports-slice";
import { networkError, problem } from "@tests/support/fake-api";

import {
  fillFields,
  getField,
  pressButton,
  REF_CODE,
  renderForm,
  SENT_TITLE,
  VALID_FIELDS,
} from "./support";

const EDITED_QUESTION = "Do antibiotics cure the flu too?";

async function sendWithLostResponse(api) {
  api.on("POST /reports", (request) => {
    api.storeReport(request);
    return networkError("timeout");
  });
  await pressButton("Report");
  api.on("POST /reports", api.storeReport);
}

describe("a lost response", () => {
  it("followed by a retry gives one report", async () => {
    const { api } = await renderForm(VALID_FIELDS);
    await sendWithLostResponse(api);
    expect(screen.getByText("Couldn't send the report")).toBeOnTheScreen();

    await pressButton("Report");

    expect(api.reports.size).toBe(1);
    expect(screen.getByText(REF_CODE)).toBeOnTheScreen();
  });

  it("followed by an edit and a restart says that the earlier version arrived", async () => {
    const firstApp = await renderForm(VALID_FIELDS);
    await sendWithLostResponse(firstApp.api);
    fillFields({ question: EDITED_QUESTION });
    const { store } = await firstApp.restart({ url: "/report" });

    await pressButton("Report");

    expect(screen.getByText("Your earlier version arrived")).toBeOnTheScreen();
    await pressButton("Back to the form");
    expect(getField("question")).toHaveDisplayValue(EDITED_QUESTION);
    expect(selectSentReports(store.getState())).toMatchObject([
      { question: VALID_FIELDS.question },
    ]);
  });

  it("lets the edits be sent as a second report", async () => {
    const { api } = await renderForm(VALID_FIELDS);
    await sendWithLostResponse(api);
    fillFields({ question: EDITED_QUESTION });
    await pressButton("Report");

    await pressButton("Send edits as a new report");

    const actual = [...api.reports.values()].map(({ question }) => question);
    expect(actual).toEqual([VALID_FIELDS.question, EDITED_QUESTION]);
  });

  it("keeps the edits when the earlier version arrives after the status check", async () => {
    const { api } = await renderForm(VALID_FIELDS);
    await sendWithLostResponse(api);
    api.on("GET /reports/status", { items: [] });
    fillFields({ question: EDITED_QUESTION });

    await pressButton("Report");

    expect(screen.getByText("Your earlier version arrived")).toBeOnTheScreen();
  });

  it("does not call the edits unsent when they may be the version that arrived", async () => {
    const { api } = await renderForm(VALID_FIELDS);
    api.on("POST /reports", () => networkError("timeout"));
    await pressButton("Report");
    fillFields({ question: EDITED_QUESTION });
    await sendWithLostResponse(api);

    await pressButton("Report");

    expect(screen.getByText(/can't tell whether with your latest edits/)).toBeOnTheScreen();
  });

  it("does not take a refused version for the one that arrived", async () => {
    const { api } = await renderForm(VALID_FIELDS);
    api.on("POST /reports", () => problem(429, "daily_limit_reached"));
    await pressButton("Report");
    fillFields({ question: EDITED_QUESTION });
    await sendWithLostResponse(api);

    await pressButton("Report");

    expect(screen.getByText(SENT_TITLE)).toBeOnTheScreen();
  });

  it("sends the edits when the earlier version never arrived", async () => {
    const { api } = await renderForm(VALID_FIELDS);
    api.on("POST /reports", () => networkError("timeout"));
    await pressButton("Report");
    api.on("POST /reports", api.storeReport);
    fillFields({ question: EDITED_QUESTION });

    await pressButton("Report");

    expect([...api.reports.values()]).toMatchObject([{ question: EDITED_QUESTION }]);
    expect(screen.getByText(SENT_TITLE)).toBeOnTheScreen();
  });
});
