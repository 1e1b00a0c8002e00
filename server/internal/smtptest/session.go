package smtptest

import (
	"errors"
	"fmt"
	"io"
	"net"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
)

// session is one client connection. Lakmus sends each message to one recipient.
type session struct {
	server          *Server
	connection      *smtp.Conn
	isAuthenticated bool
	recipient       string
	fault           Fault
}

func (s *session) AuthMechanisms() []string {
	return []string{sasl.Plain}
}

func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		s.isAuthenticated = username == s.server.options.Username && password == s.server.options.Password
		if !s.isAuthenticated {
			return &smtp.SMTPError{Code: 535, Message: "Authentication failed for " + username}
		}
		return nil
	}), nil
}

func (s *session) Mail(string, *smtp.MailOptions) error {
	if s.server.options.Username != "" && !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient, s.fault = recipient, s.server.beginAttempt(recipient)
	switch s.fault {
	case FaultRefuse:
		return &smtp.SMTPError{Code: 550, Message: fmt.Sprintf("<%s>: Recipient address rejected", recipient)}
	case FaultThrottle:
		return &smtp.SMTPError{Code: 421, Message: "Too many messages, try again later"}
	case FaultDrop:
		return s.dropConnection()
	default:
		return nil
	}
}

func (s *session) Data(reader io.Reader) error {
	message, err := readMessage(s.recipient, reader)
	if err != nil {
		return err
	}
	s.server.updateState(func() { s.server.messages = append(s.server.messages, message) })
	if s.fault == FaultDropAfterData {
		return s.dropConnection()
	}
	return nil
}

func (s *session) Reset() {}

func (s *session) Logout() error {
	return nil
}

func (s *session) dropConnection() error {
	return errors.Join(net.ErrClosed, s.connection.Conn().Close())
}
