package notification

import (
	"errors"
	"fmt"
	"net/textproto"
	"slices"

	"github.com/wneessen/go-mail"
)

// throttlingCodes are the replies with which providers limit a sender's connections or rate.
var throttlingCodes = []int{421, 432, 454}

// replyError is a negative SMTP reply without its text, which often quotes the recipient or the user.
type replyError struct {
	code int
	step string
}

func (e replyError) Error() string {
	return fmt.Sprintf("SMTP server replied with code %d while %s", e.code, e.step)
}

func isThrottlingError(err error) bool {
	reply, ok := errors.AsType[replyError](err)
	return ok && slices.Contains(throttlingCodes, reply.code)
}

// redactSMTPError converts an error of go-mail into one that can be logged.
func redactSMTPError(err error) error {
	if sendError, ok := errors.AsType[*mail.SendError](err); ok {
		if sendError.ErrorCode() == 0 {
			return fmt.Errorf("SMTP connection failed while %s", sendError.Reason)
		}
		return replyError{code: sendError.ErrorCode(), step: sendError.Reason.String()}
	}
	if reply, ok := errors.AsType[*textproto.Error](err); ok {
		return replyError{code: reply.Code, step: "greeting, starting TLS or authenticating"}
	}
	// What remains are network and TLS errors from before the recipient was named.
	return fmt.Errorf("open SMTP session: %w", err)
}
