package model

import (
	"encoding/json"
	"reflect"

	"github.com/google/uuid"
)

// ReportIDs is a list of ids in a request body.
type ReportIDs []uuid.UUID

// UnmarshalJSON fails with a json.UnmarshalTypeError, the only error to which encoding/json adds
// the name of the field.
func (ids *ReportIDs) UnmarshalJSON(data []byte) error {
	if json.Unmarshal(data, (*[]uuid.UUID)(ids)) != nil {
		return &json.UnmarshalTypeError{Value: "value", Type: reflect.TypeFor[ReportIDs]()}
	}
	return nil
}
