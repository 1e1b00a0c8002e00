package notification

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"
	"time"

	"lakmus/server/internal/smtptest"
	"lakmus/server/internal/testutil"
)

const (
	smtpUsername = "relay@lakmus.example"
	smtpPassword = "secret:/@ phrase"
)

var testMessage = Message{
	ID: "1@lakmus.example", To: testEmail, Date: time.Now(),
	Subject: "Zażółć gęślą jaźń", Text: "Перевірка 🧪\n.\nend", HTML: "<p>Перевірка 🧪</p>",
}

// startTLSServer starts a server that requires smtpPassword, with httptest's loopback certificate.
func startTLSServer(t *testing.T, isImplicitTLS bool) (*smtptest.Server, *x509.CertPool) {
	t.Helper()
	certificateSource := httptest.NewTLSServer(http.NotFoundHandler())
	defer certificateSource.Close()
	rootCAs := x509.NewCertPool()
	rootCAs.AddCert(certificateSource.Certificate())
	return startSMTPServer(t, smtptest.Options{
		TLSConfig:     &tls.Config{Certificates: certificateSource.TLS.Certificates},
		IsImplicitTLS: isImplicitTLS,
		Username:      smtpUsername,
		Password:      smtpPassword,
	}), rootCAs
}

func buildSMTPURL(scheme string, server *smtptest.Server, password string) string {
	return (&url.URL{Scheme: scheme, User: url.UserPassword(smtpUsername, password), Host: server.Address()}).String()
}

func TestNewSMTPSenderNamesInvalidURLWithoutQuotingIt(t *testing.T) {
	for _, smtpURL := range []string{
		"", "mail.example:587", "http://user:secret@mail.example", "smtp://user:secret%zz@mail.example",
		"smtp://user:secret@mail.example:99999", "smtp://user:12/secret@mail.example", "smtp://user:12#secret@mail.example",
		"smtp://user:secret@mail.example?tls=off", "smtps://user:secret@mail.example?tls=none",
	} {
		_, err := NewSMTPSender(smtpURL, testMailFrom)
		testutil.AssertContains(t, fmt.Sprint(err), "SMTP_URL")
		testutil.AssertOmits(t, fmt.Sprint(err), "secret")
	}
}

func TestNewSMTPSenderNamesInvalidMailFrom(t *testing.T) {
	_, err := NewSMTPSender("smtp://mail.example", "Lakmus")
	testutil.AssertContains(t, fmt.Sprint(err), "MAIL_FROM")
}

func TestSMTPURLDefaultsToPortOfItsTLSMode(t *testing.T) {
	for smtpURL, expected := range map[string]int{"smtp://mail.example": 587, "smtps://mail.example": 465, "smtp://mail.example?tls=none": 25} {
		config, err := parseSMTPURL(smtpURL)
		testutil.RequireNoError(t, err)
		testutil.RequireEqual(t, "port of "+smtpURL, expected, config.port)
	}
}

func TestSendPreservesHeadersAndText(t *testing.T) {
	server := startSMTPServer(t, smtptest.Options{})

	testutil.RequireNoError(t, newTestSender(t, server.URL()).Send(t.Context(), testMessage))

	actual := server.Messages()[0]
	expected := smtptest.Message{
		MessageID: "<1@lakmus.example>", From: `"Lakmus" <verdicts@lakmus.example>`, To: testEmail,
		Subject: testMessage.Subject, Text: testMessage.Text, HTML: testMessage.HTML,
		ReceivedAt: actual.ReceivedAt, Raw: actual.Raw,
	}
	testutil.RequireEqual(t, "message", expected, actual)
}

func TestSendReachesUnusualAddresses(t *testing.T) {
	server := startSMTPServer(t, smtptest.Options{})
	for _, address := range []string{"o'neil+tag@mail.example", "100%s@mail.example", "reader@xn--d-uga0v4h.example"} {
		message := testMessage
		message.To = address
		testutil.RequireNoError(t, newTestSender(t, server.URL()).Send(t.Context(), message))
		testutil.RequireEqual(t, "message count of "+address, 1, len(server.MessagesTo(address)))
	}
}

func TestSendAuthenticatesOverTLS(t *testing.T) {
	for _, scheme := range []string{"smtp", "smtps"} {
		t.Run(scheme, func(t *testing.T) {
			server, rootCAs := startTLSServer(t, scheme == "smtps")
			sender := newTestSender(t, buildSMTPURL(scheme, server, smtpPassword))
			sender.rootCAs = rootCAs

			testutil.RequireNoError(t, sender.Send(t.Context(), testMessage))

			testutil.RequireEqual(t, "message count", 1, len(server.Messages()))
		})
	}
}

func TestSendRefusesUntrustedCertificate(t *testing.T) {
	for _, scheme := range []string{"smtp", "smtps"} {
		t.Run(scheme, func(t *testing.T) {
			server, _ := startTLSServer(t, scheme == "smtps")
			err := newTestSender(t, buildSMTPURL(scheme, server, smtpPassword)).Send(t.Context(), testMessage)
			testutil.AssertContains(t, fmt.Sprint(err), "certificate")
		})
	}
}

func TestSendRefusesServerWithoutSTARTTLS(t *testing.T) {
	server := startSMTPServer(t, smtptest.Options{})
	err := newTestSender(t, "smtp://"+server.Address()).Send(t.Context(), testMessage)
	testutil.AssertContains(t, fmt.Sprint(err), "does not support STARTTLS")
}

func TestAuthenticationErrorHasCodeButNoCredentials(t *testing.T) {
	server, rootCAs := startTLSServer(t, false)
	sender := newTestSender(t, buildSMTPURL("smtp", server, "incorrect"))
	sender.rootCAs = rootCAs

	err := sender.Send(t.Context(), testMessage)

	testutil.AssertContains(t, fmt.Sprint(err), "535")
	testutil.AssertOmits(t, fmt.Sprint(err), smtpUsername, "incorrect")
}

func TestSendErrorHasCauseButNoRecipient(t *testing.T) {
	for fault, expected := range map[smtptest.Fault]string{
		smtptest.FaultRefuse:        "SMTP server replied with code 550 while sending SMTP RCPT TO command",
		smtptest.FaultDrop:          "SMTP connection failed while sending SMTP RCPT TO command",
		smtptest.FaultDropAfterData: "SMTP connection failed while closing SMTP DATA writer",
	} {
		t.Run(string(fault), func(t *testing.T) {
			server := startSMTPServer(t, smtptest.Options{})
			server.SetFault(testEmail, fault)
			err := newTestSender(t, server.URL()).Send(t.Context(), testMessage)
			testutil.RequireEqual(t, "error", expected, fmt.Sprint(err))
		})
	}
}

func TestSendToHangingServerEndsWithItsContext(t *testing.T) {
	server := startSMTPServer(t, smtptest.Options{})
	server.SetFault(testEmail, smtptest.FaultHang)
	sender := newTestSender(t, server.URL())
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	result := make(chan error, 1)
	go func() { result <- sender.Send(ctx, testMessage) }()
	testutil.WaitUntil(t, "SMTP has seen the recipient", func() bool { return server.AttemptCount(testEmail) == 1 })

	cancel()

	select {
	case err := <-result:
		if !errors.Is(err, context.Canceled) {
			t.Errorf("expected %v, actual %v", context.Canceled, err)
		}
	case <-time.After(attemptTimeout / 2):
		t.Error("expected Send to return before the connection's own timeout")
	}
}
