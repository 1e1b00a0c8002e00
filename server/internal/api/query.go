package api

import (
	"net/http"
	"net/url"

	"lakmus/server/internal/model"
)

// optionalParameters are the query parameters whose type has no empty value.
var optionalParameters = []string{"page", "limit", "status"}

// normalizeQuery treats an empty parameter, as in "?category=&page=", as absent. It refuses a query
// that does not parse, since url.URL.Query would drop its filter and the response would be unfiltered.
func normalizeQuery(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		query, err := url.ParseQuery(r.URL.RawQuery)
		if err != nil {
			writeError(w, r, model.Errorf(model.CodeMalformedRequest, `the query has a ";" or a "%%" that is not percent-encoded`))
			return
		}
		for _, name := range optionalParameters {
			if query.Has(name) && query.Get(name) == "" {
				query.Del(name)
				r = r.Clone(r.Context())
				r.URL.RawQuery = query.Encode()
			}
		}
		next.ServeHTTP(w, r)
	})
}
