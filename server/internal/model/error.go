// Package model holds Lakmus's domain types, validation and status transitions. It does no I/O.
package model

import (
	"errors"
	"fmt"
)

// ErrorCode identifies a failure that a client can act on. openapi.yaml lists the same codes.
type ErrorCode string

// The error codes.
const (
	CodeMalformedRequest   ErrorCode = "malformed_request"
	CodeUnauthorized       ErrorCode = "unauthorized"
	CodeInvalidCredentials ErrorCode = "invalid_credentials"
	CodeForbidden          ErrorCode = "forbidden"
	CodeNotFound           ErrorCode = "not_found"
	CodeMethodNotAllowed   ErrorCode = "method_not_allowed"
	CodeReportIDConflict   ErrorCode = "report_id_conflict"
	CodeAlreadyAssigned    ErrorCode = "already_assigned"
	CodeReportClosed       ErrorCode = "report_closed"
	CodeStaleVersion       ErrorCode = "stale_version"
	CodeVerdictRetracted   ErrorCode = "verdict_retracted"
	CodeEmailTaken         ErrorCode = "email_taken"
	CodeLastEditor         ErrorCode = "last_editor"
	CodeTooLarge           ErrorCode = "too_large"
	CodeNotJPEG            ErrorCode = "not_jpeg"
	CodeValidationFailed   ErrorCode = "validation_failed"
	CodeUploadExpired      ErrorCode = "upload_expired"
	CodeDailyLimitReached  ErrorCode = "daily_limit_reached"
	CodeRateLimited        ErrorCode = "rate_limited"
	CodeInternalError      ErrorCode = "internal_error"
	CodeUnavailable        ErrorCode = "unavailable"
)

// FieldCode says what is wrong with one input field. The empty code means that it is valid.
type FieldCode string

// The field codes.
const (
	FieldRequired          FieldCode = "required"
	FieldTooShort          FieldCode = "too_short"
	FieldTooLong           FieldCode = "too_long"
	FieldTooMany           FieldCode = "too_many"
	FieldInvalidURL        FieldCode = "invalid_url"
	FieldInvalidEmail      FieldCode = "invalid_email"
	FieldInvalidCharacters FieldCode = "invalid_characters"
	FieldInvalidValue      FieldCode = "invalid_value"
	FieldIncorrectPassword FieldCode = "incorrect_password"
)

// FieldError names an invalid input field, such as "sources[0].url".
type FieldError struct {
	Field string    `json:"field"`
	Code  FieldCode `json:"code"`
}

// Error is a failure caused by the request. Its content is sent to the client, so it never holds
// an e-mail address. Any other error is treated as a failed dependency.
type Error struct {
	Code     ErrorCode
	Detail   string
	Fields   []FieldError
	Assignee *StaffProfile
}

func (e *Error) Error() string {
	return e.Detail
}

// Errorf returns an Error with a formatted detail.
func Errorf(code ErrorCode, format string, args ...any) *Error {
	return &Error{Code: code, Detail: fmt.Sprintf(format, args...)}
}

// HasCode reports whether err wraps an Error with the given code.
func HasCode(err error, code ErrorCode) bool {
	modelError, ok := errors.AsType[*Error](err)
	return ok && modelError.Code == code
}
