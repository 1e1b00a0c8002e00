import {
  duplicateSelectionsReducer,
  duplicatesExcluded,
  duplicatesLoaded,
} from "./duplicate-selections-slice";

const GROUP_IDS = ["first", "second", "third"];

const buildReport = (id) => ({ id, assignee: null, createdAt: "2025-03-04T12:00:00Z" });

function createLoadAction(reportId, groupIds = GROUP_IDS) {
  const duplicates = groupIds.filter((id) => id !== reportId).map(buildReport);
  return duplicatesLoaded({ report: buildReport(reportId), duplicates });
}

const applyActions = (actions) =>
  actions.reduce(duplicateSelectionsReducer, undefined).selectionsByReportId;

describe("excluding a report from a group", () => {
  const exclusion = duplicatesExcluded({ reportId: "first", duplicateIds: ["second"] });

  it("empties the selection that the excluded report already had", () => {
    const actions = [createLoadAction("first"), createLoadAction("second"), exclusion];

    expect(applyActions(actions).second.selectedIds).toEqual([]);
  });

  it("removes it from the selection of a member that was opened earlier", () => {
    const actions = [createLoadAction("first"), createLoadAction("third"), exclusion];

    expect(applyActions(actions).third.selectedIds).toEqual(["first"]);
  });

  it("keeps it out of the selection of a member that is opened later", () => {
    const actions = [createLoadAction("first"), exclusion, createLoadAction("third")];

    expect(applyActions(actions).third.selectedIds).toEqual(["first"]);
  });
});

it("evicts the oldest selection when the stored ids exceed their limit", () => {
  const groupIds = Array.from({ length: 5000 }, (_, index) => `report-${index}`);
  const openedIds = groupIds.slice(0, 4);

  const actual = applyActions(openedIds.map((id) => createLoadAction(id, groupIds)));

  expect(Object.keys(actual)).toEqual(openedIds.slice(1));
});
