import { useState } from "react";
import { useDispatch } from "react-redux";

import { playSelectionHaptic } from "@/lib/haptics";
import { MAX_MARK_COUNT } from "@/lib/mark-geometry";
import { marksChanged } from "@/lib/store/report-form-slice";

/** Edits the marks of one of the form's screenshots. Each change is stored at once. */
export function useMarkEditor({ fileName, marks }) {
  const dispatch = useDispatch();
  const [history, setHistory] = useState([]);
  const isFull = marks.length >= MAX_MARK_COUNT;

  function changeMarks(nextMarks) {
    playSelectionHaptic();
    setHistory([...history, marks]);
    dispatch(marksChanged({ fileName, marks: nextMarks }));
  }

  function restoreHistoryEntry(index) {
    setHistory(history.slice(0, index));
    dispatch(marksChanged({ fileName, marks: history[index] }));
  }

  return {
    isFull,
    hasChanges: history.length > 0,
    addMark: (mark) => changeMarks([...marks, mark]),
    deleteMark: (markIndex) => changeMarks(marks.filter((_, index) => index !== markIndex)),
    clearMarks: () => changeMarks([]),
    undoChange: () => restoreHistoryEntry(history.length - 1),
    discardChanges: () => restoreHistoryEntry(0),
  };
}
