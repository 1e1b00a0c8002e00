package apptest

import (
	"net/http"
	"path/filepath"
	"runtime"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
)

// ResolveServerPath returns the absolute path of a file in the server's directory.
func ResolveServerPath(name string) string {
	_, sourcePath, _, _ := runtime.Caller(0)
	return filepath.Join(filepath.Dir(sourcePath), "..", "..", name)
}

// LoadSpecification returns the parsed openapi.yaml.
var LoadSpecification = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromFile(ResolveServerPath("openapi.yaml"))
})

var loadRouter = sync.OnceValues(func() (routers.Router, error) {
	specification, err := LoadSpecification()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(specification)
})

// validateResponse checks the response of an operation in openapi.yaml. Pages are not operations.
func validateResponse(request *http.Request, response Response) error {
	router, err := loadRouter()
	if err != nil {
		return err
	}
	route, pathParameters, err := router.FindRoute(request)
	if err != nil {
		return nil //nolint:nilerr // No operation has this method and path.
	}
	isPlainJSON := strings.Contains(response.Header.Get("Content-Type"), "json") && response.Header.Get("Content-Encoding") == ""
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true, ExcludeResponseBody: !isPlainJSON},
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body))
}
