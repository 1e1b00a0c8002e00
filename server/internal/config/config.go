// Package config reads the server's settings from the environment. Each error names its variable
// and never quotes a value, which may be a secret.
package config

import (
	"encoding/base64"
	"errors"
	"fmt"
	"net/netip"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"
)

const keyLength = 32

// Config holds the settings of `lakmus serve`.
type Config struct {
	Variables
	// TicketEncryptionKeys are tried for decryption; the first one encrypts.
	TicketEncryptionKeys [][]byte
	SigningKey           []byte
	TrustedProxies       []netip.Prefix
	RateLimitExemptions  []netip.Prefix
}

// Variables holds the settings that need no decoding.
type Variables struct {
	DatabaseURL   string `env:"DATABASE_URL,notEmpty"`
	ListenAddress string `env:"LISTEN_ADDRESS" envDefault:":8080"`
	// MetricsListenAddress is empty when metrics are not served.
	MetricsListenAddress string `env:"METRICS_LISTEN_ADDRESS"`
	// PublicURL has no trailing slash.
	PublicURL    string `env:"PUBLIC_URL,notEmpty"`
	MediaURL     string `env:"MEDIA_URL,notEmpty"`
	SMTPURL      string `env:"SMTP_URL,notEmpty"`
	MailFrom     string `env:"MAIL_FROM,notEmpty"`
	ContactEmail string `env:"CONTACT_EMAIL"`

	AppleAppIDs                    []string `env:"APPLE_APP_IDS"`
	AndroidPackageName             string   `env:"ANDROID_PACKAGE_NAME"`
	AndroidCertificateFingerprints []string `env:"ANDROID_CERTIFICATE_FINGERPRINTS"`
	AppStoreURL                    string   `env:"APP_STORE_URL"`
	PlayStoreURL                   string   `env:"PLAY_STORE_URL"`
}

type encodedVariables struct {
	Variables
	TicketEncryptionKeys []string `env:"TICKET_ENCRYPTION_KEYS,notEmpty"`
	SigningKey           string   `env:"SIGNING_KEY,notEmpty"`
	TrustedProxyCIDRs    string   `env:"TRUSTED_PROXY_CIDRS"`
	RateLimitExemptCIDRs string   `env:"RATE_LIMIT_EXEMPT_CIDRS"`
}

// Load reads the settings from environment, a list of NAME=value entries.
func Load(environment []string) (Config, error) {
	variables, err := env.ParseAsWithOptions[encodedVariables](env.Options{Environment: env.ToMap(environment)})
	if err != nil {
		return Config{}, err
	}
	config := Config{Variables: variables.Variables}
	config.AppleAppIDs = trimEntries(variables.AppleAppIDs)
	config.AndroidCertificateFingerprints = trimEntries(variables.AndroidCertificateFingerprints)
	if config.PublicURL, err = parsePublicURL(variables.PublicURL); err != nil {
		return Config{}, err
	}
	if config.SigningKey, err = decodeKey("SIGNING_KEY", variables.SigningKey); err != nil {
		return Config{}, err
	}
	for _, encodedKey := range variables.TicketEncryptionKeys {
		key, err := decodeKey("TICKET_ENCRYPTION_KEYS", encodedKey)
		if err != nil {
			return Config{}, err
		}
		config.TicketEncryptionKeys = append(config.TicketEncryptionKeys, key)
	}
	if strings.HasPrefix(config.PublicURL, "https:") && variables.TrustedProxyCIDRs == "" {
		return Config{}, errors.New(`TRUSTED_PROXY_CIDRS is required when PUBLIC_URL is https: list the proxies, or set "none"`)
	}
	if config.TrustedProxies, err = parsePrefixes("TRUSTED_PROXY_CIDRS", variables.TrustedProxyCIDRs); err != nil {
		return Config{}, err
	}
	config.RateLimitExemptions, err = parsePrefixes("RATE_LIMIT_EXEMPT_CIDRS", variables.RateLimitExemptCIDRs)
	return config, err
}

func trimEntries(entries []string) []string {
	var trimmed []string
	for _, entry := range entries {
		trimmed = append(trimmed, strings.TrimSpace(entry))
	}
	return trimmed
}

func parsePublicURL(text string) (string, error) {
	parsed, err := url.Parse(strings.TrimRight(strings.TrimSpace(text), "/"))
	if err != nil || (parsed.Scheme != "http" && parsed.Scheme != "https") || parsed.Host == "" ||
		parsed.String() != parsed.Scheme+"://"+parsed.Host {
		return "", errors.New("PUBLIC_URL must be an http or https origin with no path, such as https://lakmus.example")
	}
	return parsed.String(), nil
}

func decodeKey(name, text string) ([]byte, error) {
	key, err := base64.StdEncoding.DecodeString(strings.TrimSpace(text))
	if err != nil || len(key) != keyLength {
		return nil, fmt.Errorf("%s must hold %d bytes in base64; make a key with `openssl rand -base64 %[2]d`", name, keyLength)
	}
	return key, nil
}

func parsePrefixes(name, text string) ([]netip.Prefix, error) {
	if text == "" || text == "none" {
		return nil, nil
	}
	var prefixes []netip.Prefix
	for index, entry := range strings.Split(text, ",") {
		prefix, err := netip.ParsePrefix(strings.TrimSpace(entry))
		if err != nil {
			return nil, fmt.Errorf("entry %d of %s is not a CIDR such as 10.0.0.0/8", index+1, name)
		}
		prefixes = append(prefixes, prefix)
	}
	return prefixes, nil
}
