package claimreview

import (
	"encoding/json"
	"fmt"
	"strings"
	"testing"
	"time"

	"lakmus/server/internal/model"
	"lakmus/server/internal/testutil"
	"lakmus/server/internal/urlkey"
)

func convertReview(t *testing.T, overrides node, options Options) (model.Verdict, error) {
	t.Helper()
	var found record
	testutil.RequireNoError(t, json.Unmarshal([]byte(formatReview(1, overrides)), &found.properties))
	return convertRecord(found, options)
}

func requireVerdict(t *testing.T, overrides node) model.Verdict {
	t.Helper()
	verdict, err := convertReview(t, overrides, testOptions)
	testutil.RequireNoError(t, err)
	return verdict
}

func TestVerdictTakesItsContentFromTheReview(t *testing.T) {
	actual := requireVerdict(t, node{
		"claimReviewed": " Garlic cures <b>flu</b> &amp; colds ",
		"headline":      "No, garlic does not cure flu",
		"reviewBody":    "First.\r\nSecond.",
		"itemReviewed":  node{"url": "https://news.example/garlic-cure?utm_source=mail"},
	})
	testutil.AssertEqual(t, model.VerdictContent{
		ClaimTitle: "Garlic cures <b>flu</b> &amp; colds",
		Value:      model.RatingFalse,
		CategoryID: "other",
		Body:       "First.\nSecond.",
		Sources:    []model.Source{{Title: "No, garlic does not cure flu", URL: "https://www.checker.example/reviews/1"}},
		CheckedURL: "https://news.example/garlic-cure",
	}, actual.VerdictContent)
	testutil.AssertEqual(t, "No, garlic does not cure flu", actual.ReviewTitle)
	testutil.AssertEqual(t, urlkey.Derive("https://news.example/garlic-cure"), actual.URLKey)
}

func TestVerdictReadsListsAndValueObjectsAsText(t *testing.T) {
	actual := requireVerdict(t, node{"claimReviewed": node{"@value": "Claim", "@language": "en"}, "name": []any{"", "Title"}})
	testutil.AssertEqual(t, []string{"Claim", "Title"}, []string{actual.ClaimTitle, actual.ReviewTitle})
}

func TestSourceWithoutAHeadlineIsTitledByItsSite(t *testing.T) {
	testutil.AssertEqual(t, "checker.example", requireVerdict(t, nil).Sources[0].Title)
}

func TestCheckedURLComesOnlyFromItemReviewed(t *testing.T) {
	const link = "https://news.example/post"
	for name, testCase := range map[string]struct {
		item     any
		expected string
	}{
		"text":             {link, link},
		"first appearance": {node{"firstAppearance": node{"url": link}, "appearance": "https://copy.example/post"}, link},
		"appearances":      {node{"appearance": []any{node{"url": "javascript:alert(1)"}, node{"url": link}}}, link},
		"absent":           {nil, ""},
		"author's profile": {node{"author": node{"sameAs": link, "url": link}}, ""},
		"the review":       {node{"url": "https://www.checker.example/reviews/1"}, ""},
	} {
		t.Run(name, func(t *testing.T) {
			testutil.AssertEqual(t, testCase.expected, requireVerdict(t, node{"itemReviewed": testCase.item}).CheckedURL)
		})
	}
}

func TestVerdictCreditsItsPublisher(t *testing.T) {
	const siteURL = "https://www.checker.example"
	organization := node{"@type": "Organization", "name": "Checker", "url": "newsroom.example"}
	person := node{"@type": "Person", "name": "Sample Author"}
	for name, testCase := range map[string]struct {
		overrides node
		expected  model.Publisher
	}{
		"publisher":    {node{"publisher": organization, "author": "Desk"}, model.Publisher{Name: "Checker", URL: "https://newsroom.example"}},
		"organization": {node{"author": []any{person, organization}}, model.Publisher{Name: "Checker", URL: "https://newsroom.example"}},
		"unsafe link":  {node{"author": node{"name": "Checker", "url": "javascript:alert(1)"}}, model.Publisher{Name: "Checker", URL: siteURL}},
		"only person":  {node{"author": person}, model.Publisher{Name: "checker.example", URL: siteURL}},
		"no author":    {nil, model.Publisher{Name: "checker.example", URL: siteURL}},
	} {
		t.Run(name, func(t *testing.T) {
			testutil.AssertEqual(t, &testCase.expected, requireVerdict(t, testCase.overrides).Publisher)
		})
	}
}

func TestOwnVerdictCreditsNoPublisher(t *testing.T) {
	options := testOptions
	options.IsOwn = true
	actual, err := convertReview(t, node{"author": "Checker"}, options)
	testutil.RequireNoError(t, err)
	testutil.AssertEqual(t, nil, actual.Publisher)
}

func TestVerdictKeepsItsDate(t *testing.T) {
	for text, expected := range map[string]string{
		"2024-05-31":                       "2024-05-31T12:00:00Z",
		"2024-5-7":                         "2024-05-07T12:00:00Z",
		"01.02.2024":                       "2024-02-01T12:00:00Z",
		"31/05/2024":                       "2024-05-31T12:00:00Z",
		"5/31/2024 08:30":                  "2024-05-31T08:30:00Z",
		"May 31, 2024":                     "2024-05-31T12:00:00Z",
		"2020-06-23 20:02":                 "2020-06-23T20:02:00Z",
		"2020-03-27T10:46:13+0200":         "2020-03-27T08:46:13Z",
		"2019-12-09T15:11:25.619782+05:30": "2019-12-09T09:41:25Z",
		"Fri, 31 May 2024 08:00:00 GMT":    "2024-05-31T08:00:00Z",
	} {
		t.Run(text, func(t *testing.T) {
			testutil.AssertEqual(t, expected, requireVerdict(t, node{"datePublished": text}).PublishedAt.Format(time.RFC3339))
		})
	}
}

func TestVerdictOfTodayIsNotDatedAfterNow(t *testing.T) {
	testutil.AssertEqual(t, testOptions.Now, requireVerdict(t, node{"datePublished": "2026-06-01"}).PublishedAt)
}

func TestBadRecordNamesItsCause(t *testing.T) {
	for expected, overrides := range map[string]node{
		"claimReviewed is missing or is not text":                          {"claimReviewed": 7},
		"claimReviewed has 1001 characters, and the limit is 1000":         {"claimReviewed": strings.Repeat("ż", 1001)},
		"reviewBody contains a NUL character":                              {"reviewBody": "a\x00b"},
		"url is missing or is not text":                                    {"url": nil},
		`url "javascript:alert(1)" is not an http(s) link`:                 {"url": "javascript:alert(1)"},
		"datePublished is missing":                                         {"datePublished": nil},
		`datePublished "01/02/2024" is ambiguous; write it as YYYY-MM-DD`:  {"datePublished": "01/02/2024"},
		`datePublished "0001-01-01" is not a date; write it as YYYY-MM-DD`: {"datePublished": "0001-01-01"},
		`datePublished "2204-05-31" is in the future`:                      {"datePublished": "2204-05-31"},
		"reviewRating has no alternateName":                                {"reviewRating": node{"ratingValue": 1, "bestRating": 5}},
		`unknown rating "Half true"`:                                       {"reviewRating": "Half true"},
	} {
		t.Run(expected, func(t *testing.T) {
			_, err := convertReview(t, overrides, testOptions)
			testutil.AssertEqual(t, expected, fmt.Sprint(err))
		})
	}
}

func TestImportKeyIgnoresSchemeSpacingAndOtherProperties(t *testing.T) {
	actual := requireVerdict(t, node{"url": "http://WWW.checker.example/reviews/1", "claimReviewed": "Claim\n 1", "reviewRating": "True"})
	testutil.AssertEqual(t, requireVerdict(t, nil).ImportKey, actual.ImportKey)
}

func TestImportKeyKeepsStoredKeysValid(t *testing.T) {
	testutil.AssertEqual(t, "418bb119155c92557c1dd4c8daf50a55", requireVerdict(t, nil).ImportKey)
}
