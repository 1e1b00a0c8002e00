package web

import (
	"encoding/json"
	"fmt"
	"net/http"
)

// AppLinks identifies the phone apps. Every field is optional.
type AppLinks struct {
	// AppleAppIDs have the form "<team id>.<bundle identifier>".
	AppleAppIDs        []string
	AndroidPackageName string
	// AndroidCertificateFingerprints are SHA-256 digests in colon-separated hexadecimal.
	AndroidCertificateFingerprints []string
	AppStoreURL                    string
	PlayStoreURL                   string
}

type jsonObject = map[string]any

// serveAppleAssociation lets iOS open verdict links in the app. Without AppleAppIDs it names no app.
func (s *site) serveAppleAssociation(writer http.ResponseWriter, _ *http.Request) error {
	details := []jsonObject{}
	if len(s.AppLinks.AppleAppIDs) > 0 {
		details = append(details, jsonObject{
			"appIDs":     s.AppLinks.AppleAppIDs,
			"components": []jsonObject{{"/": "/verdict/*"}},
		})
	}
	return writeJSON(writer, jsonObject{"applinks": jsonObject{"details": details}})
}

// serveAndroidAssetLinks lets Android verify the app's intent filter. Without a package name and a
// fingerprint it names no app.
func (s *site) serveAndroidAssetLinks(writer http.ResponseWriter, _ *http.Request) error {
	statements := []jsonObject{}
	if s.AppLinks.AndroidPackageName != "" && len(s.AppLinks.AndroidCertificateFingerprints) > 0 {
		statements = append(statements, jsonObject{
			"relation": []string{"delegate_permission/common.handle_all_urls"},
			"target": jsonObject{
				"namespace":                "android_app",
				"package_name":             s.AppLinks.AndroidPackageName,
				"sha256_cert_fingerprints": s.AppLinks.AndroidCertificateFingerprints,
			},
		})
	}
	return writeJSON(writer, statements)
}

func writeJSON(writer http.ResponseWriter, document any) error {
	body, err := json.Marshal(document)
	if err != nil {
		return fmt.Errorf("encode %T: %w", document, err)
	}
	writeResponse(writer, http.StatusOK, "application/json", body)
	return nil
}
