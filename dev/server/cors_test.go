package main

import (
	"net/http"
	"net/http/httptest"
	"testing"
)

const previewOrigin = "http://localhost:8082"

func sendFromOrigin(method, origin string) *httptest.ResponseRecorder {
	request := httptest.NewRequest(method, "/reports", nil)
	request.Header.Set("Origin", origin)
	response := httptest.NewRecorder()
	allowOrigins([]string{previewOrigin}, http.NotFoundHandler()).ServeHTTP(response, request)
	return response
}

func TestOnlyThePreviewOriginIsAllowed(t *testing.T) {
	for origin, expected := range map[string]string{previewOrigin: previewOrigin, "https://other.example": ""} {
		if actual := sendFromOrigin(http.MethodGet, origin).Header().Get("Access-Control-Allow-Origin"); actual != expected {
			t.Errorf("origin %s: expected %q, actual %q", origin, expected, actual)
		}
	}
}

func TestPreflightIsAnsweredWithoutTheAPI(t *testing.T) {
	if actual := sendFromOrigin(http.MethodOptions, previewOrigin).Code; actual != http.StatusNoContent {
		t.Errorf("expected status %d, actual %d", http.StatusNoContent, actual)
	}
}
