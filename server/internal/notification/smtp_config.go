package notification

import (
	"cmp"
	"errors"
	"net/url"
	"strconv"

	"github.com/wneessen/go-mail"
)

// smtpConfig is a parsed SMTP_URL.
type smtpConfig struct {
	host          string
	port          int
	isImplicitTLS bool
	// startTLSPolicy is mail.NoTLS when isImplicitTLS is set, since the connection is already encrypted.
	startTLSPolicy mail.TLSPolicy
	user           *url.Userinfo
}

// parseSMTPURL returns errors that quote no part of smtpURL, since it holds a password.
func parseSMTPURL(smtpURL string) (smtpConfig, error) {
	location, err := url.Parse(smtpURL)
	if err != nil || location.Hostname() == "" || location.Fragment != "" || (location.Path != "" && location.Path != "/") {
		return smtpConfig{}, errors.New("SMTP_URL must have the form smtp://user:password@host:port, with the user and password percent-encoded")
	}
	config := smtpConfig{host: location.Hostname(), startTLSPolicy: mail.NoTLS, user: location.User}
	var defaultPort int
	switch {
	case location.Scheme == "smtp" && location.RawQuery == "":
		config.startTLSPolicy, defaultPort = mail.TLSMandatory, mail.DefaultPortTLS
	case location.Scheme == "smtp" && location.RawQuery == "tls=none":
		defaultPort = mail.DefaultPort
	case location.Scheme == "smtps" && location.RawQuery == "":
		config.isImplicitTLS, defaultPort = true, mail.DefaultPortSSL
	default:
		return smtpConfig{}, errors.New("SMTP_URL must start with smtp:// or smtps://, and its only parameter is tls=none, for smtp://")
	}
	port, err := strconv.ParseUint(cmp.Or(location.Port(), strconv.Itoa(defaultPort)), 10, 16)
	if err != nil || port == 0 {
		return smtpConfig{}, errors.New("SMTP_URL must have a port from 1 to 65535")
	}
	config.port = int(port)
	return config, nil
}
