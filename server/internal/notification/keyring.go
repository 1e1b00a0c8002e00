// Package notification keeps submitters' addresses encrypted, and mails them when their reports close.
package notification

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
)

const (
	keyBytes   = 32
	keyIDBytes = 8
	// paddedEmailBytes hides an address's length. It exceeds model.MaxEmailLength.
	paddedEmailBytes = 256
)

// Keyring encrypts addresses with AES-256-GCM under its first key, and decrypts with any of its keys.
type Keyring struct {
	currentKeyID   string
	ciphersByKeyID map[string]cipher.AEAD
}

// NewKeyring returns a Keyring of 32-byte keys. A key's id is a digest of the key, so the ids in
// stored tickets stay valid when the list is reordered.
func NewKeyring(keys [][]byte) (*Keyring, error) {
	if len(keys) == 0 {
		return nil, errors.New("TICKET_ENCRYPTION_KEYS must hold at least one key")
	}
	keyring := &Keyring{currentKeyID: computeKeyID(keys[0]), ciphersByKeyID: map[string]cipher.AEAD{}}
	for index, key := range keys {
		aead, err := newCipher(key)
		if err != nil {
			return nil, fmt.Errorf("TICKET_ENCRYPTION_KEYS, key %d: %w", index+1, err)
		}
		keyring.ciphersByKeyID[computeKeyID(key)] = aead
	}
	return keyring, nil
}

func newCipher(key []byte) (cipher.AEAD, error) {
	if len(key) != keyBytes {
		return nil, fmt.Errorf("length is %d bytes, expected %d", len(key), keyBytes)
	}
	block, err := aes.NewCipher(key)
	if err != nil {
		return nil, err
	}
	return cipher.NewGCMWithRandomNonce(block)
}

func computeKeyID(key []byte) string {
	digest := sha256.Sum256(key)
	return hex.EncodeToString(digest[:keyIDBytes])
}

// NewTicket returns a ticket that is not yet due. Its ciphertext is valid for reportID alone.
func (k *Keyring) NewTicket(reportID uuid.UUID, email string, now time.Time) (model.Ticket, error) {
	if email == "" {
		return model.Ticket{}, fmt.Errorf("email of report %s is empty", reportID)
	}
	paddedEmail := fmt.Appendf(nil, "%-*s", paddedEmailBytes, email)
	return model.Ticket{
		ReportID:       reportID,
		KeyID:          k.currentKeyID,
		EmailEncrypted: k.ciphersByKeyID[k.currentKeyID].Seal(nil, nil, paddedEmail, reportID[:]),
		CreatedAt:      now,
	}, nil
}

func (k *Keyring) decryptEmail(ticket model.Ticket) (string, error) {
	aead, isKnown := k.ciphersByKeyID[ticket.KeyID]
	if !isKnown {
		return "", fmt.Errorf("TICKET_ENCRYPTION_KEYS has no key with id %s", ticket.KeyID)
	}
	paddedEmail, err := aead.Open(nil, nil, ticket.EmailEncrypted, ticket.ReportID[:])
	if err != nil {
		return "", fmt.Errorf("decrypt ticket: %w", err)
	}
	return strings.TrimRight(string(paddedEmail), " "), nil
}
