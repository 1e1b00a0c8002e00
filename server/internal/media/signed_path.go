package media

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"net/url"
	"strconv"
	"time"

	"gocloud.dev/gcerrors"

	"lakmus/server/internal/model"
)

const (
	// signingWindow is how long SignPath returns the same path, so a refetched list reloads no image.
	signingWindow = 15 * time.Minute
	// signatureLifetime counts from the start of the window.
	signatureLifetime = time.Hour
)

// SignPath returns a path, relative to the server, that serves the file for 45 to 60 minutes.
func (s *Service) SignPath(storageKey string) string {
	expiresAt := s.options.Now().Truncate(signingWindow).Add(signatureLifetime)
	expires := strconv.FormatInt(expiresAt.Unix(), 10)
	query := url.Values{"expires": {expires}, "signature": {s.computeSignature(storageKey, expires)}}
	return "/media/" + url.PathEscape(storageKey) + "?" + query.Encode()
}

// ReadFile returns the file that a path from SignPath names. It is not streamed, so that a failing
// bucket gives an error instead of a truncated image.
func (s *Service) ReadFile(ctx context.Context, storageKey, expires, signature string) ([]byte, error) {
	expiryUnixTime, err := strconv.ParseInt(expires, 10, 64)
	if err != nil || !hmac.Equal([]byte(signature), []byte(s.computeSignature(storageKey, expires))) {
		return nil, model.Errorf(model.CodeForbidden, "signature does not match the storage key and expires")
	}
	if s.options.Now().Unix() >= expiryUnixTime {
		return nil, model.Errorf(model.CodeForbidden, "signature expired at Unix time %d", expiryUnixTime)
	}
	ctx, cancel := context.WithTimeout(ctx, bucketTimeout)
	defer cancel()
	content, err := s.options.Bucket.ReadAll(ctx, getObjectKey(storageKey))
	if gcerrors.Code(err) == gcerrors.NotFound {
		return nil, model.Errorf(model.CodeNotFound, "file %s does not exist", storageKey)
	}
	if err != nil {
		return nil, fmt.Errorf("read from the media bucket: %w", err)
	}
	return content, nil
}

func (s *Service) computeSignature(storageKey, expires string) string {
	mac := hmac.New(sha256.New, s.options.SigningKey)
	mac.Write([]byte(expires + "/" + storageKey))
	return hex.EncodeToString(mac.Sum(nil))
}
