package api_test

import (
	"fmt"
	"net/http"
	"net/netip"
	"testing"

	"lakmus/server/internal/app"
	"lakmus/server/internal/apptest"
	"lakmus/server/internal/testutil"
)

const signInLimit = 60

func removeExemptions(dependencies *app.Dependencies) {
	dependencies.Config.RateLimitExemptions = nil
}

func trustLoopbackProxy(dependencies *app.Dependencies) {
	dependencies.Config.TrustedProxies = []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32")}
}

// countAcceptedRequests sends empty requests until one is rate limited, or maxCount have been sent.
func countAcceptedRequests(path string, maxCount int, getClient func(index int) apptest.Client) int {
	for index := range maxCount {
		if getClient(index).Post(path, nil).Status == http.StatusTooManyRequests {
			return index
		}
	}
	return maxCount
}

// forwardEachFromNewAddress only sets a header: every request goes to the test's own server.
func forwardEachFromNewAddress(server *apptest.Server) func(int) apptest.Client {
	return func(index int) apptest.Client {
		return server.WithHeader("X-Forwarded-For", fmt.Sprintf("192.0.2.%d", index))
	}
}

func TestPerIPLimits(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, removeExemptions)
	for path, limit := range map[string]int{"/reports": 1000, "/uploads": 600, "/verdicts/matches": 600, "/staff/session": signInLimit} {
		actual := countAcceptedRequests(path, 2*limit, func(int) apptest.Client { return server.Client })

		// The sliding window lets a few more through when the run crosses the start of a window.
		if actual < limit || actual == 2*limit {
			t.Errorf("%s: expected a refusal after about %d requests, actual %d", path, limit, actual)
		}
	}
}

func TestExemptNetworkHasNoPerIPLimit(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)

	actual := countAcceptedRequests("/staff/session", 2*signInLimit, func(int) apptest.Client { return server.Client })

	testutil.AssertEqual(t, 2*signInLimit, actual)
}

func TestForwardedAddressFromUntrustedPeerIsIgnored(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, removeExemptions)

	if actual := countAcceptedRequests("/staff/session", 2*signInLimit, forwardEachFromNewAddress(server)); actual == 2*signInLimit {
		t.Errorf("expected one shared limit of %d, actual %d accepted requests", signInLimit, actual)
	}
}

func TestClientsBehindTrustedProxyHaveSeparateLimits(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, removeExemptions, trustLoopbackProxy)

	actual := countAcceptedRequests("/staff/session", 2*signInLimit, forwardEachFromNewAddress(server))

	testutil.AssertEqual(t, 2*signInLimit, actual)
}

func TestExemptPeerInProxyNetworkHasNoPerIPLimit(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, trustLoopbackProxy)

	actual := countAcceptedRequests("/staff/session", 2*signInLimit, func(int) apptest.Client { return server.Client })

	testutil.AssertEqual(t, 2*signInLimit, actual)
}

func TestClientBehindExemptProxyIsLimited(t *testing.T) {
	t.Parallel()
	client := apptest.Start(t, trustLoopbackProxy).WithHeader("X-Forwarded-For", "192.0.2.1")

	if actual := countAcceptedRequests("/staff/session", 2*signInLimit, func(int) apptest.Client { return client }); actual == 2*signInLimit {
		t.Errorf("expected a limit of %d, actual %d accepted requests", signInLimit, actual)
	}
}

func TestAddressesOfOneIPv6NetworkShareLimit(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, trustLoopbackProxy)

	actual := countAcceptedRequests("/staff/session", 2*signInLimit, func(index int) apptest.Client {
		return server.WithHeader("X-Forwarded-For", fmt.Sprintf("2001:db8::%x", index))
	})

	if actual == 2*signInLimit {
		t.Errorf("expected one shared limit of %d, actual %d accepted requests", signInLimit, actual)
	}
}

func TestSearchesAndSocketsAnnounceTheirPerIPLimit(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t, removeExemptions)
	for path, expected := range map[string]string{"/verdicts?q=cold": "1200", "/staff/events": "120", "/verdicts": ""} {
		testutil.AssertEqual(t, expected, server.Get(path).Header.Get("X-RateLimit-Limit"))
	}
}
