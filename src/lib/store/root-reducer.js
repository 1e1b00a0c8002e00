import { combineReducers } from "@reduxjs/toolkit";

import { baseApi } from "@/lib/api/base-api";
import { staffApi } from "@/lib/api/staff-api";

import { connectivityReducer } from "./connectivity-slice";
import { draftsReducer } from "./drafts-slice";
import { duplicateSelectionsReducer } from "./duplicate-selections-slice";
import { reportFormReducer } from "./report-form-slice";
import { reportSessionReducer } from "./report-session-slice";
import { sentReportsReducer } from "./sent-reports-slice";
import { settingsReducer } from "./settings-slice";
import { staffActivityReducer } from "./staff-activity-slice";
import { staffSessionReducer } from "./staff-session-slice";
import { toastReducer } from "./toast-slice";
import { verdictCacheReducer } from "./verdict-cache-slice";
import { verdictEditsReducer } from "./verdict-edits-slice";

export function createRootReducer({ persistSlice }) {
  return combineReducers({
    [baseApi.reducerPath]: baseApi.reducer,
    [staffApi.reducerPath]: staffApi.reducer,
    connectivity: connectivityReducer,
    reportSession: reportSessionReducer,
    staffActivity: staffActivityReducer,
    staffSession: staffSessionReducer,
    toast: toastReducer,

    drafts: persistSlice("drafts", draftsReducer),
    duplicateSelections: persistSlice("duplicateSelections", duplicateSelectionsReducer),
    reportForm: persistSlice("reportForm", reportFormReducer),
    sentReports: persistSlice("sentReports", sentReportsReducer),
    settings: persistSlice("settings", settingsReducer),
    verdictCache: persistSlice("verdictCache", verdictCacheReducer),
    verdictEdits: persistSlice("verdictEdits", verdictEditsReducer),
  });
}
