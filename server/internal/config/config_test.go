package config_test

import (
	"encoding/base64"
	"strings"
	"testing"

	"lakmus/server/internal/config"
	"lakmus/server/internal/testutil"
)

var validKey = base64.StdEncoding.EncodeToString(make([]byte, 32))

// newEnvironment returns valid settings, followed by overrides.
func newEnvironment(overrides ...string) []string {
	return append([]string{
		"DATABASE_URL=postgres://localhost/lakmus",
		"PUBLIC_URL=http://lakmus.example",
		"MEDIA_URL=file:///var/lib/lakmus",
		"SMTP_URL=smtp://localhost",
		"MAIL_FROM=verdicts@lakmus.example",
		"TICKET_ENCRYPTION_KEYS=" + validKey,
		"SIGNING_KEY=" + validKey,
	}, overrides...)
}

func loadConfig(t *testing.T, overrides ...string) config.Config {
	t.Helper()
	loaded, err := config.Load(newEnvironment(overrides...))
	if err != nil {
		t.Fatal(err)
	}
	return loaded
}

func TestErrorNamesVariableWithoutItsValue(t *testing.T) {
	expectedNames := map[string]string{
		"DATABASE_URL=":              "DATABASE_URL",
		"MEDIA_URL=":                 "MEDIA_URL",
		"SMTP_URL=":                  "SMTP_URL",
		"MAIL_FROM=":                 "MAIL_FROM",
		"SIGNING_KEY=c2hvcnQ=":       "SIGNING_KEY",
		"TRUSTED_PROXY_CIDRS=secret": "TRUSTED_PROXY_CIDRS",
		"SIGNING_KEY=":               "SIGNING_KEY",
		"SIGNING_KEY=secret":         "SIGNING_KEY",
		"TICKET_ENCRYPTION_KEYS=":    "TICKET_ENCRYPTION_KEYS",
		"TICKET_ENCRYPTION_KEYS=" + validKey + ",secret": "TICKET_ENCRYPTION_KEYS",
		"PUBLIC_URL=lakmus.example":                      "PUBLIC_URL",
		"PUBLIC_URL=http://lakmus.example/secret":        "PUBLIC_URL",
		"PUBLIC_URL=https://lakmus.example":              "TRUSTED_PROXY_CIDRS",
		"RATE_LIMIT_EXEMPT_CIDRS=secret":                 "RATE_LIMIT_EXEMPT_CIDRS",
	}
	for override, expectedName := range expectedNames {
		_, err := config.Load(newEnvironment(override))

		if err == nil || !strings.Contains(err.Error(), expectedName) || strings.Contains(err.Error(), "secret") {
			t.Errorf("%s: expected an error that names %s, actual %v", override, expectedName, err)
		}
	}
}

func TestPublicURLLosesTrailingSlash(t *testing.T) {
	const expected = "https://lakmus.example"
	if actual := loadConfig(t, "PUBLIC_URL="+expected+"/", "TRUSTED_PROXY_CIDRS=none").PublicURL; actual != expected {
		t.Errorf("expected %q, actual %q", expected, actual)
	}
}

func TestListsAcceptSpacesAfterCommas(t *testing.T) {
	loaded := loadConfig(t, "TICKET_ENCRYPTION_KEYS="+validKey+", "+validKey, "TRUSTED_PROXY_CIDRS=127.0.0.0/8, ::1/128")

	if len(loaded.TicketEncryptionKeys) != 2 || len(loaded.TrustedProxies) != 2 {
		t.Errorf("expected 2 keys and 2 proxies, actual %d and %d", len(loaded.TicketEncryptionKeys), len(loaded.TrustedProxies))
	}
}

func TestAppLinkListsLoseSpacesAfterCommas(t *testing.T) {
	loaded := loadConfig(t, "APPLE_APP_IDS=A.one, A.two", "ANDROID_CERTIFICATE_FINGERPRINTS=0A:0B, 0C:0D")

	testutil.AssertEqual(t, []string{"A.one", "A.two"}, loaded.AppleAppIDs)
	testutil.AssertEqual(t, []string{"0A:0B", "0C:0D"}, loaded.AndroidCertificateFingerprints)
}
