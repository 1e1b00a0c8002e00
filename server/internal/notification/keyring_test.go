package notification

import (
	"bytes"
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"

	"lakmus/server/internal/model"
	"lakmus/server/internal/testutil"
)

func newTestTicket(t *testing.T, keyring *Keyring, email string) model.Ticket {
	t.Helper()
	ticket, err := keyring.NewTicket(uuid.New(), email, time.Now())
	testutil.RequireNoError(t, err)
	return ticket
}

func TestNewKeyringNamesVariableOfInvalidKeys(t *testing.T) {
	for name, keys := range map[string][][]byte{"no key": nil, "AES-128 key": {oldKey[:16]}, "second key": {oldKey, {}}} {
		t.Run(name, func(t *testing.T) {
			_, err := NewKeyring(keys)
			testutil.AssertContains(t, fmt.Sprint(err), "TICKET_ENCRYPTION_KEYS")
		})
	}
}

func TestTicketDecryptsToItsAddress(t *testing.T) {
	keyring := newTestKeyring(t, oldKey)
	for _, expected := range []string{testEmail, strings.Repeat("a", 300) + "@mail.example"} {
		actual, err := keyring.decryptEmail(newTestTicket(t, keyring, expected))
		testutil.RequireNoError(t, err)
		testutil.RequireEqual(t, "address", expected, actual)
	}
}

func TestTicketDoesNotContainItsAddress(t *testing.T) {
	ticket := newTestTicket(t, newTestKeyring(t, oldKey), testEmail)
	testutil.AssertOmits(t, string(ticket.EmailEncrypted), testEmail)
}

func TestTicketsOfOneAddressCannotBeLinked(t *testing.T) {
	keyring := newTestKeyring(t, oldKey)
	first, second := newTestTicket(t, keyring, testEmail), newTestTicket(t, keyring, testEmail)
	if bytes.Contains(second.EmailEncrypted, first.EmailEncrypted[16:32]) {
		t.Error("expected unrelated ciphertexts, actual a common block")
	}
}

func TestTicketHidesAddressLength(t *testing.T) {
	keyring := newTestKeyring(t, oldKey)
	short, long := newTestTicket(t, keyring, "a@b.example"), newTestTicket(t, keyring, strings.Repeat("a", 200)+"@b.example")
	testutil.RequireEqual(t, "ciphertext length", len(short.EmailEncrypted), len(long.EmailEncrypted))
}

func TestTicketMovedToAnotherReportDoesNotDecrypt(t *testing.T) {
	keyring := newTestKeyring(t, oldKey)
	ticket := newTestTicket(t, keyring, testEmail)
	ticket.ReportID = uuid.New()
	if _, err := keyring.decryptEmail(ticket); err == nil {
		t.Error("expected an error, actual nil")
	}
}

func TestRotatedKeyringDecryptsOlderTicket(t *testing.T) {
	ticket := newTestTicket(t, newTestKeyring(t, oldKey), testEmail)
	actual, err := newTestKeyring(t, newKey, oldKey).decryptEmail(ticket)
	testutil.RequireNoError(t, err)
	testutil.RequireEqual(t, "address", testEmail, actual)
}

func TestKeyringEncryptsWithFirstKey(t *testing.T) {
	ticket := newTestTicket(t, newTestKeyring(t, newKey, oldKey), testEmail)
	_, err := newTestKeyring(t, newKey).decryptEmail(ticket)
	testutil.RequireNoError(t, err)
}
