package urlkey_test

import (
	"testing"

	"lakmus/server/internal/testutil"
	"lakmus/server/internal/urlkey"
)

func TestRemoveTrackingRemovesTrackingParameters(t *testing.T) {
	for rawURL, expected := range map[string]string{
		"https://news.example/50%-off?fbclid=1":                                   "https://news.example/50%-off",
		"https://news.example/a?utm_source=x":                                     "https://news.example/a",
		"http://WWW.News.example/Ł/?z=a+b&FBCLID=1&a=%c5%82#top":                  "http://WWW.News.example/Ł/?z=a+b&a=%c5%82#top",
		"https://news.example/a#utm_source=rss&utm_medium=feed":                   "https://news.example/a",
		"https://app.example/#/post/1?gclid=1&tab=2":                              "https://app.example/#/post/1?tab=2",
		"https://youtu.be/AbCdEfGhIjK?si=xyz&t=40":                                "https://youtu.be/AbCdEfGhIjK?t=40",
		"https://x.com/someone/status/11?s=20&t=abc":                              "https://x.com/someone/status/11",
		"https://m.facebook.com/story.php?story_fbid=1&id=2&mibextid=q":           "https://m.facebook.com/story.php?story_fbid=1&id=2",
		"https://www.tiktok.com/@a/video/11?_r=1&user_id=5":                       "https://www.tiktok.com/@a/video/11",
		"https://l.facebook.com/l.php?u=https%3A%2F%2Fa.example%2Fb%3Ffbclid%3D1": "https://a.example/b",
	} {
		if actual := urlkey.RemoveTracking(rawURL); actual != expected {
			t.Errorf("RemoveTracking(%q) = %q, expected %q", rawURL, actual, expected)
		}
	}
}

func TestRemoveTrackingLeavesOtherLinksUnchanged(t *testing.T) {
	for _, expected := range []string{
		"",
		"not a link?utm_source=x",
		"https://blog.example/?s=vaccines&t=5&si=1",
		"https://news.example/a?ref=1041&flag&&x=%zz#utm_explained",
		"https://żółw.example/łódź?",
		"https://www.google.com/amp/s/news.example/story",
	} {
		if actual := urlkey.RemoveTracking(expected); actual != expected {
			t.Errorf("RemoveTracking(%q) = %q, expected it unchanged", expected, actual)
		}
	}
}

func TestRemoveTrackingEscapesRedirectTarget(t *testing.T) {
	actual := urlkey.RemoveTracking("https://l.facebook.com/l.php?u=https://a.example/%FF+b%23%00")

	testutil.AssertEqual(t, "https://a.example/%FF%20b#%00", actual)
}

func TestRemoveTrackingDropsCredentialsOfRedirectTarget(t *testing.T) {
	actual := urlkey.RemoveTracking("https://l.facebook.com/l.php?u=https://reader:secret@a.example/@b")

	testutil.AssertEqual(t, "https://a.example/@b", actual)
}

func TestRemoveTrackingKeepsRedirectWhoseTargetIsInvalid(t *testing.T) {
	const expected = "https://l.facebook.com/l.php?u=https://intranet/a"

	testutil.AssertEqual(t, expected, urlkey.RemoveTracking(expected))
}
