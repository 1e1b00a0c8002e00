package model

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/net/idna"
)

// Input limits, in Unicode code points after trimming.
const (
	MaxURLLength   = 2048
	MaxEmailLength = 254
)

// The app applies the same patterns; testdata/validation-cases.json keeps both sides in agreement.
const (
	labelPattern = `[\p{L}\p{N}_](?:[\p{L}\p{M}\p{N}_-]{0,61}[\p{L}\p{M}\p{N}_])?`
	hostPattern  = `(?:` + labelPattern + `\.)+` + labelPattern
	atomPattern  = "[A-Za-z0-9!#$%&'*+/=?^_`{|}~-]+"
)

var (
	// The groups are scheme, host, port, and the path with its query and fragment.
	urlRegexp   = regexp.MustCompile(`^(?:([Hh][Tt][Tt][Pp][Ss]?)://)?(` + hostPattern + `)\.?(:\d{1,5})?([/?#][^\p{Z}\p{Cc}]*)?$`)
	emailRegexp = regexp.MustCompile(`^(` + atomPattern + `(?:\.` + atomPattern + `)*)@(` + hostPattern + `)$`)

	asciiHostRegexp = regexp.MustCompile(`^[a-z0-9._-]+$`)
	// Unlike idna.Lookup, this profile accepts hosts in real use such as "a_b.example" and "r3---sn.example".
	hostProfile = idna.New(idna.MapForLookup(), idna.StrictDomainName(false), idna.CheckHyphens(false))
)

// invisibleCharacters are the zero-width spaces, the byte order mark and the direction marks.
const invisibleCharacters = "\u200B\u2060\uFEFF\u200E\u200F\u202A\u202B\u202C\u202D\u202E\u2066\u2067\u2068\u2069"

// TrimText removes surrounding white space, and the invisible characters that come with copied text.
func TrimText(text string) string {
	return strings.TrimFunc(text, func(character rune) bool {
		return unicode.IsSpace(character) || strings.ContainsRune(invisibleCharacters, character)
	})
}

// hasInvalidCharacters reports whether text has NUL or invalid UTF-8, which PostgreSQL cannot store.
func hasInvalidCharacters(text string) bool {
	return !utf8.ValidString(text) || strings.ContainsRune(text, 0)
}

// CleanText trims text and checks its length. A minLength of 0 makes it optional.
func CleanText(text string, minLength, maxLength int) (string, FieldCode) {
	text = TrimText(text)
	length := utf8.RuneCountInString(text)
	switch {
	case hasInvalidCharacters(text):
		return text, FieldInvalidCharacters
	case length == 0 && minLength > 0:
		return text, FieldRequired
	case length < minLength:
		return text, FieldTooShort
	case length > maxLength:
		return text, FieldTooLong
	}
	return text, ""
}

// CleanURL returns an http(s) link with a lowercase scheme and host. A missing scheme is https.
// Links with a user name are refused: they leak credentials and disguise the host.
func CleanURL(text string) (string, FieldCode) {
	text, code := CleanText(text, 1, MaxURLLength)
	if code != "" {
		return text, code
	}
	parts := urlRegexp.FindStringSubmatch(text)
	if parts == nil || ConvertHostToASCII(parts[2]) == "" {
		return text, FieldInvalidURL
	}
	scheme := "https"
	if parts[1] != "" {
		scheme = parts[1]
	}
	return CleanText(strings.ToLower(scheme+"://"+parts[2])+parts[3]+parts[4], 1, MaxURLLength)
}

// ExtractHost returns the host of a link that CleanURL accepts, in punycode so that a look-alike
// of a known host is recognizable. It returns "" for any other text.
func ExtractHost(link string) string {
	parts := urlRegexp.FindStringSubmatch(link)
	if parts == nil {
		return ""
	}
	return ConvertHostToASCII(parts[2])
}

// CleanEmail returns an address with its domain in lowercase punycode, as SMTP needs it.
func CleanEmail(text string) (string, FieldCode) {
	text, code := CleanText(text, 1, MaxEmailLength)
	if code != "" {
		return text, code
	}
	parts := emailRegexp.FindStringSubmatch(text)
	if parts == nil {
		return text, FieldInvalidEmail
	}
	domain := ConvertHostToASCII(parts[2])
	if domain == "" {
		return text, FieldInvalidEmail
	}
	return parts[1] + "@" + domain, ""
}

// ConvertHostToASCII returns host in lowercase punycode, or "" if it is invalid, as it is when one of
// its letters or digits maps to punctuation.
func ConvertHostToASCII(host string) string {
	asciiHost, err := hostProfile.ToASCII(host)
	if err != nil || !asciiHostRegexp.MatchString(asciiHost) {
		return ""
	}
	return asciiHost
}

// Validator collects the field errors of one input. Its Clean methods return the cleaned value.
type Validator struct {
	fields []FieldError
}

// Add records code for field, unless code is empty or field already has an error.
func (v *Validator) Add(field string, code FieldCode) {
	if code != "" && !slices.ContainsFunc(v.fields, func(recorded FieldError) bool { return recorded.Field == field }) {
		v.fields = append(v.fields, FieldError{Field: field, Code: code})
	}
}

// Check records code for field unless isValid.
func (v *Validator) Check(isValid bool, field string, code FieldCode) {
	if !isValid {
		v.Add(field, code)
	}
}

// CleanText applies the function CleanText to field.
func (v *Validator) CleanText(field, text string, minLength, maxLength int) string {
	text, code := CleanText(text, minLength, maxLength)
	v.Add(field, code)
	return text
}

// CleanURL applies the function CleanURL to field.
func (v *Validator) CleanURL(field, text string) string {
	text, code := CleanURL(text)
	v.Add(field, code)
	return text
}

// CleanEmail applies the function CleanEmail to field.
func (v *Validator) CleanEmail(field, text string) string {
	text, code := CleanEmail(text)
	v.Add(field, code)
	return text
}

// Err returns a validation_failed Error with the recorded fields, or nil if there are none.
func (v *Validator) Err() error {
	if len(v.fields) == 0 {
		return nil
	}
	descriptions := make([]string, len(v.fields))
	for index, field := range v.fields {
		descriptions[index] = fmt.Sprintf("%s: %s", field.Field, field.Code)
	}
	return &Error{Code: CodeValidationFailed, Detail: strings.Join(descriptions, ", "), Fields: v.fields}
}

// NewFieldError returns a validation_failed Error for one field.
func NewFieldError(field string, code FieldCode) error {
	var validator Validator
	validator.Add(field, code)
	return validator.Err()
}
