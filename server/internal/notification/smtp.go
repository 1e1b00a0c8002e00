package notification

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	"math/rand/v2"
	"net"
	netmail "net/mail"
	"time"

	"github.com/wneessen/go-mail"
)

// firstThrottlingDelay is the shortest wait after a reply that limits the rate.
const firstThrottlingDelay = 250 * time.Millisecond

// Message is one mail to one submitter.
type Message struct {
	// ID is the Message-ID without its angle brackets. It is the same in every attempt.
	ID      string
	To      string
	Date    time.Time
	Subject string
	Text    string
	HTML    string
}

// Sender hands mail to a mail server.
type Sender interface {
	// Send returns nil once the server has accepted message, and returns promptly when ctx ends.
	// Its errors are logged, so they never contain message.To.
	Send(ctx context.Context, message Message) error
}

// SMTPSender sends each message over a connection of its own, so a hanging one blocks no other.
type SMTPSender struct {
	config smtpConfig
	from   *netmail.Address
	// rootCAs is nil to trust the system's certificate authorities.
	rootCAs *x509.CertPool
}

// NewSMTPSender validates smtpURL and mailFrom. It does not connect.
func NewSMTPSender(smtpURL, mailFrom string) (*SMTPSender, error) {
	config, err := parseSMTPURL(smtpURL)
	if err != nil {
		return nil, err
	}
	from, err := netmail.ParseAddress(mailFrom)
	if err != nil {
		return nil, errors.New("MAIL_FROM must be an address, with or without a name: Name <address>")
	}
	return &SMTPSender{config: config, from: from}, nil
}

// Send implements Sender. While the server throttles, it waits and repeats until ctx ends, which
// slows a large batch to the provider's rate instead of sending most of it into the outbox's backoff.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	for delay := firstThrottlingDelay; ; delay *= 2 {
		err := s.sendOnce(ctx, message)
		if !isThrottlingError(err) {
			return err
		}
		select {
		case <-ctx.Done():
			return err
		case <-time.After(delay + rand.N(delay)):
		}
	}
}

func (s *SMTPSender) sendOnce(ctx context.Context, message Message) error {
	mimeMessage, err := s.buildMIMEMessage(message)
	if err != nil {
		return err
	}
	connection, err := s.dial(ctx)
	if err != nil {
		return fmt.Errorf("connect to the SMTP server: %w", err)
	}
	// go-mail observes ctx only while it dials, and leaves a connection open after some errors.
	ctx, closeConnection := context.WithCancel(ctx)
	defer closeConnection()
	context.AfterFunc(ctx, func() { _ = connection.Close() })

	client, err := s.newClient(connection)
	if err != nil {
		return fmt.Errorf("configure the SMTP client: %w", err)
	}
	err = client.DialAndSendWithContext(ctx, mimeMessage)
	// An error after acceptance, such as a failed QUIT, must not cause a second mail.
	if err == nil || mimeMessage.IsDelivered() {
		return nil
	}
	if ctx.Err() != nil {
		return fmt.Errorf("wait for the SMTP server: %w", ctx.Err())
	}
	return redactSMTPError(err)
}

func (s *SMTPSender) buildMIMEMessage(message Message) (*mail.Msg, error) {
	mimeMessage := mail.NewMsg(mail.WithNoDefaultUserAgent())
	if mimeMessage.To(message.To) != nil {
		return nil, errors.New("recipient is not a valid address")
	}
	mimeMessage.FromMailAddress(s.from)
	mimeMessage.SetMessageIDWithValue(message.ID)
	mimeMessage.SetDateWithValue(message.Date)
	mimeMessage.SetGenHeader("Auto-Submitted", "auto-generated")
	mimeMessage.Subject(message.Subject)
	mimeMessage.SetBodyString(mail.TypeTextPlain, message.Text)
	mimeMessage.AddAlternativeString(mail.TypeTextHTML, message.HTML)
	return mimeMessage, nil
}

func (s *SMTPSender) dial(ctx context.Context) (net.Conn, error) {
	address := net.JoinHostPort(s.config.host, fmt.Sprint(s.config.port))
	if s.config.isImplicitTLS {
		return (&tls.Dialer{Config: s.newTLSConfig()}).DialContext(ctx, "tcp", address)
	}
	return new(net.Dialer).DialContext(ctx, "tcp", address)
}

func (s *SMTPSender) newTLSConfig() *tls.Config {
	return &tls.Config{ServerName: s.config.host, RootCAs: s.rootCAs, MinVersion: tls.VersionTLS12}
}

func (s *SMTPSender) newClient(connection net.Conn) (*mail.Client, error) {
	options := []mail.Option{
		mail.WithDialContextFunc(func(context.Context, string, string) (net.Conn, error) { return connection, nil }),
		mail.WithTLSPolicy(s.config.startTLSPolicy),
		mail.WithTLSConfig(s.newTLSConfig()),
		mail.WithTimeout(attemptTimeout),
		mail.WithoutNoop(),
		mail.WithoutRset(),
	}
	if s.config.user != nil {
		password, _ := s.config.user.Password()
		options = append(options,
			mail.WithOpportunisticSMTPAuth(mail.SMTPAuthPlain, mail.SMTPAuthLogin, mail.SMTPAuthCramMD5),
			mail.WithUsername(s.config.user.Username()),
			mail.WithPassword(password))
	}
	return mail.NewClient(s.config.host, options...)
}
