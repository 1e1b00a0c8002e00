package claimreview

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"strings"
	"testing"
	"testing/iotest"

	"golang.org/x/text/encoding/unicode"

	"lakmus/server/internal/model"
	"lakmus/server/internal/testutil"
)

var firstReview, secondReview = formatReview(1, nil), formatReview(2, nil)

func indentJSON(document string) string {
	var buffer bytes.Buffer
	if err := json.Indent(&buffer, []byte(document), "", "  "); err != nil {
		panic(err)
	}
	return buffer.String()
}

// readResults returns the claim of each good record and the cause of each bad one, with their lines.
func readResults(content string) (results []string, lines []int, err error) {
	err = readRecords(strings.NewReader(content), func(found record) error {
		verdict, cause := convertRecord(found, testOptions)
		if cause != nil {
			verdict.ClaimTitle = cause.Error()
		}
		results, lines = append(results, verdict.ClaimTitle), append(lines, found.line)
		return nil
	})
	return results, lines, err
}

var containerForms = map[string]string{
	"array":                    "[" + firstReview + "," + secondReview + "]",
	"indented array":           indentJSON("[" + firstReview + "," + secondReview + "]"),
	"array, a record a line":   "[\n" + firstReview + ",\n" + secondReview + "\n]\n",
	"array, a comma a line":    "[\n" + firstReview + "\n,\n" + secondReview + "]",
	"graph with other nodes":   `{"@graph":[{"@type":"WebPage"},` + firstReview + `,{"itemListElement":[{"item":"/"}]},` + secondReview + `]}`,
	"data feed":                `{"dataFeedElement":[{"item":[` + firstReview + `]},{"item":` + secondReview + `}],"@type":"DataFeed"}`,
	"property of another node": `{"@type":"NewsArticle","mainEntity":[` + firstReview + "," + secondReview + `]}`,
	"JSON Lines":               firstReview + "\n" + secondReview + "\n",
	"JSON Lines with blanks":   "\n" + firstReview + "\n \n\n" + secondReview,
	"JSON Lines of containers": "[" + firstReview + "]\n" + `{"@graph":[` + secondReview + "]}",
	"concatenated documents":   firstReview + "\n" + indentJSON(secondReview),
}

func TestReadRecordsReadsEachContainerForm(t *testing.T) {
	for name, content := range containerForms {
		t.Run(name, func(t *testing.T) {
			actual, _, err := readResults(content)
			testutil.RequireNoError(t, err)
			testutil.AssertEqual(t, []string{"Claim 1", "Claim 2"}, actual)
		})
	}
}

func TestReadRecordsIgnoresByteOrderMarkAndLineEnds(t *testing.T) {
	for name, content := range containerForms {
		expectedResults, expectedLines, err := readResults(content)
		testutil.RequireNoError(t, err)
		utf16Content, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(content)
		testutil.RequireNoError(t, err)
		for encoding, variant := range map[string]string{
			"UTF-8 BOM": "\uFEFF" + content,
			"CRLF":      strings.ReplaceAll(content, "\n", "\r\n"),
			"UTF-16":    utf16Content,
		} {
			t.Run(name+"/"+encoding, func(t *testing.T) {
				actualResults, actualLines, err := readResults(variant)
				testutil.RequireNoError(t, err)
				testutil.AssertEqual(t, expectedResults, actualResults)
				testutil.AssertEqual(t, expectedLines, actualLines)
			})
		}
	}
}

func TestReadRecordsGivesTheFirstLineOfEachRecord(t *testing.T) {
	_, actual, err := readResults(containerForms["indented array"])
	testutil.RequireNoError(t, err)
	testutil.AssertEqual(t, []int{2, 13}, actual)
}

func TestReadRecordsContinuesAfterABadLine(t *testing.T) {
	for badLine, cause := range map[string]string{
		`{"claimReviewed": "cut`: "invalid JSON: it ends inside a value",
		`{"claimReviewed":`:      "invalid JSON: it ends inside a value",
		`exported on Monday`:     "invalid JSON: invalid character 'e' looking for beginning of value",
		`null`:                   "the record is not a JSON object",
		`{"@type":"WebPage"}`:    "the object is not a ClaimReview and contains none",
	} {
		t.Run(badLine, func(t *testing.T) {
			actualResults, actualLines, err := readResults(strings.Join([]string{badLine, firstReview, badLine, secondReview}, "\n"))
			testutil.RequireNoError(t, err)
			testutil.AssertEqual(t, []string{cause, "Claim 1", cause, "Claim 2"}, actualResults)
			testutil.AssertEqual(t, []int{1, 2, 3, 4}, actualLines)
		})
	}
}

func TestReadRecordsContinuesAfterABadArrayElement(t *testing.T) {
	actual, _, err := readResults("[" + firstReview + `,1e999,{"item":null},` + secondReview + "]")
	testutil.RequireNoError(t, err)
	testutil.AssertEqual(t, []string{"Claim 1", errNotAnObject.Error(), errNotAnObject.Error(), "Claim 2"}, actual)
}

func TestReadRecordsReadsALineLongerThanItsBuffer(t *testing.T) {
	longLine := formatReview(2, node{"image": strings.Repeat("x", 3*sampleSize)})
	actual, _, err := readResults(firstReview + "\n" + longLine + "\nbroken\n" + firstReview)
	testutil.RequireNoError(t, err)
	testutil.AssertEqual(t, []string{"Claim 1", "Claim 2", "invalid JSON: invalid character 'b' looking for beginning of value", "Claim 1"}, actual)
}

func TestReadRecordsSkipsARecordThatIsNotUTF8(t *testing.T) {
	actual, _, err := readResults(strings.Replace(firstReview, "Claim 1", "Fa\xb3sz", 1))
	testutil.RequireNoError(t, err)
	testutil.AssertEqual(t, []string{"claimReviewed is not valid UTF-8; save the file as UTF-8"}, actual)
}

func TestReadRecordsNamesWhyAFileIsUnreadable(t *testing.T) {
	for name, testCase := range map[string]struct{ content, expected string }{
		"empty":     {" \n", "the file is empty"},
		"HTML":      {"<!doctype html>", "cannot read past line 1: invalid JSON: invalid character '<' looking for beginning of value"},
		"truncated": {"[\n" + firstReview + ",\n{", "cannot read past line 3: invalid JSON: it ends inside a value"},
		"deep":      {strings.Repeat("[", 100000), "cannot read past line 1: " + errTooDeep.Error()},
		"huge":      {`{"url":"` + strings.Repeat("x", 3*maxValueBytes), "cannot read past line 1: " + errValueTooLarge.Error()},
	} {
		t.Run(name, func(t *testing.T) {
			_, _, err := readResults(testCase.content)
			testutil.AssertEqual(t, testCase.expected, fmt.Sprint(err))
		})
	}
}

func TestReadRecordsHandlesRecordsBeforeTheFileEnds(t *testing.T) {
	const recordCount = 10000
	for name, form := range map[string]struct{ prefix, element string }{
		"array":      {"[", firstReview + ","},
		"graph":      {`{"@graph":[`, firstReview + ","},
		"data feed":  {`{"dataFeedElement":[`, `{"item":[` + firstReview + "]},"},
		"JSON Lines": {"", firstReview + "\n"},
	} {
		t.Run(name, func(t *testing.T) {
			diskError := errors.New("disk failure")
			source := io.MultiReader(strings.NewReader(form.prefix+strings.Repeat(form.element, recordCount)), iotest.ErrReader(diskError))
			actualCount := 0
			err := readRecords(source, func(record) error { actualCount++; return nil })
			testutil.AssertEqual(t, true, errors.Is(err, diskError))
			testutil.AssertEqual(t, recordCount, actualCount)
		})
	}
}

func FuzzReadRecords(f *testing.F) {
	for _, content := range containerForms {
		f.Add(content)
	}
	f.Add("\uFEFF" + firstReview + "\r\n{\"url\":\r\n")
	f.Add(formatReview(1, node{
		"headline": "Title", "reviewBody": "Body", "datePublished": "2020-03-27T10:46:13+0200",
		"author":       []any{node{"@type": "Organization", "name": "Checker", "url": "checker.example"}},
		"itemReviewed": node{"appearance": []any{node{"url": "https://l.facebook.com/l.php?u=https%3A%2F%2Fa.example%2Fb"}}},
	}))
	f.Fuzz(func(t *testing.T, content string) {
		previousLine := 1
		err := readRecords(strings.NewReader(content), func(found record) error {
			if found.line < previousLine {
				t.Errorf("line %d follows line %d", found.line, previousLine)
			}
			previousLine = found.line
			if verdict, cause := convertRecord(found, testOptions); cause == nil {
				assertStorable(t, verdict)
			}
			return nil
		})
		if _, isReadError := errors.AsType[*ReadError](err); err != nil && !isReadError {
			t.Errorf("expected a ReadError, actual %v", err)
		}
	})
}

// assertStorable applies the rules of a published verdict, but for the body, which an import may lack.
func assertStorable(t *testing.T, verdict model.Verdict) {
	t.Helper()
	var validator model.Validator
	input := model.VerdictInput{
		ClaimTitle: verdict.ClaimTitle, Value: verdict.Value, CategoryID: verdict.CategoryID, Body: "-", Sources: verdict.Sources,
	}
	input.CleanPublication(&validator, verdict.VerdictContent, []model.Category{{ID: testOptions.CategoryID}})
	validator.CleanText("body", verdict.Body, 0, model.MaxBodyLength)
	validator.CleanText("reviewTitle", verdict.ReviewTitle, 0, model.MaxClaimTitleLength)
	validator.CleanText("publisher.name", verdict.Publisher.Name, 1, model.MaxURLLength)
	testutil.RequireNoError(t, validator.Err())
}
