package smtptest

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"strings"
	"time"

	"github.com/emersion/go-message/mail"
)

// Message is a received mail with its headers and parts decoded, and its line breaks as "\n".
type Message struct {
	// MessageID includes its angle brackets.
	MessageID string `json:"messageId"`
	From      string `json:"from"`
	// To is the envelope's recipient.
	To         string    `json:"to"`
	Subject    string    `json:"subject"`
	Text       string    `json:"text"`
	HTML       string    `json:"html"`
	ReceivedAt time.Time `json:"receivedAt"`
	// Raw is the message as it was transmitted.
	Raw []byte `json:"-"`
}

func readMessage(recipient string, data io.Reader) (Message, error) {
	raw, err := io.ReadAll(data)
	if err != nil {
		return Message{}, fmt.Errorf("read message: %w", err)
	}
	reader, err := mail.CreateReader(bytes.NewReader(raw))
	if err != nil {
		return Message{}, fmt.Errorf("parse message: %w", err)
	}
	subject, subjectErr := reader.Header.Subject()
	from, fromErr := reader.Header.Text("From")
	bodies, bodiesErr := readBodies(reader)
	if err := errors.Join(subjectErr, fromErr, bodiesErr); err != nil {
		return Message{}, fmt.Errorf("decode message: %w", err)
	}
	return Message{
		MessageID:  reader.Header.Get("Message-ID"),
		From:       from,
		To:         recipient,
		Subject:    subject,
		Text:       bodies["text/plain"],
		HTML:       bodies["text/html"],
		ReceivedAt: time.Now().UTC(),
		Raw:        raw,
	}, nil
}

// readBodies returns the decoded parts by media type.
func readBodies(reader *mail.Reader) (map[string]string, error) {
	bodies := map[string]string{}
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			return bodies, nil
		}
		if err != nil {
			return nil, err
		}
		body, err := io.ReadAll(part.Body)
		if err != nil {
			return nil, err
		}
		mediaType, _, _ := strings.Cut(part.Header.Get("Content-Type"), ";")
		bodies[mediaType] = strings.ReplaceAll(string(body), "\r\n", "\n")
	}
}
