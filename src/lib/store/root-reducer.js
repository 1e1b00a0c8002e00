import { combineReducers } from "@reduxjs/toolkit";

import { baseApi } from "@/lib/api/base-api";

import { connectivityReducer } from "./connectivity-slice";
import { draftsReducer } from "./drafts-slice";
import { reportFormReducer } from "./report-form-slice";
import { reportSessionReducer } from "./report-session-slice";
import { sentReportsReducer } from "./sent-reports-slice";
import { settingsReducer } from "./settings-slice";
import { staffSessionReducer } from "./staff-session-slice";
import { toastReducer } from "./toast-slice";
import { verdictCacheReducer } from "./verdict-cache-slice";
import { verdictEditsReducer } from "./verdict-edits-slice";

export function createRootReducer({ persistSlice }) {
  return combineReducers({
    [baseApi.reducerPath]: baseApi.reducer,
    connectivity: connectivityReducer,
    reportSession: reportSessionReducer,
    staffSession: staffSessionReducer,
    toast: toastReducer,

    drafts: persistSlice("drafts", draftsReducer),
    reportForm: persistSlice("reportForm", reportFormReducer),
    sentReports: persistSlice("sentReports", sentReportsReducer),
    settings: persistSlice("settings", settingsReducer),
    verdictCache: persistSlice("verdictCache", verdictCacheReducer),
    verdictEdits: persistSlice("verdictEdits", verdictEditsReducer),
  });
}
