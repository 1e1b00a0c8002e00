package api

import (
	"encoding/json"
	"errors"
	"net/http"
	"strings"

	"lakmus/server/internal/model"
)

var statusByCode = map[model.ErrorCode]int{
	model.CodeMalformedRequest:   http.StatusBadRequest,
	model.CodeUnauthorized:       http.StatusUnauthorized,
	model.CodeInvalidCredentials: http.StatusUnauthorized,
	model.CodeForbidden:          http.StatusForbidden,
	model.CodeNotFound:           http.StatusNotFound,
	model.CodeMethodNotAllowed:   http.StatusMethodNotAllowed,
	model.CodeReportIDConflict:   http.StatusConflict,
	model.CodeAlreadyAssigned:    http.StatusConflict,
	model.CodeReportClosed:       http.StatusConflict,
	model.CodeStaleVersion:       http.StatusConflict,
	model.CodeVerdictRetracted:   http.StatusConflict,
	model.CodeEmailTaken:         http.StatusConflict,
	model.CodeLastEditor:         http.StatusConflict,
	model.CodeTooLarge:           http.StatusRequestEntityTooLarge,
	model.CodeNotJPEG:            http.StatusUnsupportedMediaType,
	model.CodeValidationFailed:   http.StatusUnprocessableEntity,
	model.CodeUploadExpired:      http.StatusUnprocessableEntity,
	model.CodeDailyLimitReached:  http.StatusTooManyRequests,
	model.CodeRateLimited:        http.StatusTooManyRequests,
	model.CodeInternalError:      http.StatusInternalServerError,
	model.CodeUnavailable:        http.StatusServiceUnavailable,
}

// writeError answers with a Problem. An error that is no model.Error comes from a dependency: it
// goes to the log, and the client only learns that it can retry.
func writeError(w http.ResponseWriter, r *http.Request, err error) {
	modelError, ok := errors.AsType[*model.Error](err)
	if !ok {
		recordFailure(r.Context(), err)
		modelError = model.Errorf(model.CodeUnavailable, "a dependency is unavailable; try again")
	}
	problem := Problem{Status: statusByCode[modelError.Code], Code: modelError.Code, Detail: modelError.Detail, Assignee: modelError.Assignee}
	if len(modelError.Fields) > 0 {
		problem.Errors = &modelError.Fields
	}
	if problem.Status == http.StatusUnauthorized {
		w.Header().Set("WWW-Authenticate", "Bearer")
	}
	w.Header().Set("Content-Type", "application/problem+json")
	w.Header().Set("Cache-Control", "no-store")
	w.WriteHeader(problem.Status)
	if err := json.NewEncoder(w).Encode(problem); err != nil {
		recordFailure(r.Context(), err)
	}
}

// writeRequestError answers a request that the generated code could not decode. The text of err
// can quote the input, so it is neither sent nor logged.
func writeRequestError(w http.ResponseWriter, r *http.Request, err error) {
	writeError(w, r, describeRequestError(err))
}

func describeRequestError(err error) *model.Error {
	if formatError, ok := errors.AsType[*InvalidParamFormatError](err); ok {
		if formatError.ParamName == "id" {
			return model.Errorf(model.CodeNotFound, "id is not a UUID")
		}
		return newMalformedFieldError(formatError.ParamName, model.FieldInvalidValue)
	}
	if requiredError, ok := errors.AsType[*RequiredParamError](err); ok {
		return newMalformedFieldError(requiredError.ParamName, model.FieldRequired)
	}
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeError.Field != "" {
		// encoding/json includes the Go name of an embedded struct in the path.
		return newMalformedFieldError(strings.TrimPrefix(typeError.Field, "VerdictInput."), model.FieldInvalidValue)
	}
	return errMalformedBody
}

var errMalformedBody = model.Errorf(model.CodeMalformedRequest, "the body is not in the format that openapi.yaml gives for this call")

func newMalformedFieldError(field string, code model.FieldCode) *model.Error {
	err := model.Errorf(model.CodeMalformedRequest, "%s is missing or has the wrong type", field)
	err.Fields = []model.FieldError{{Field: field, Code: code}}
	return err
}
