package claimreview

import (
	"encoding/json"
	"fmt"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"lakmus/server/internal/model"
)

// reviewProperties are the properties of a ClaimReview that the import reads.
var reviewProperties = []string{
	"@type", "claimReviewed", "headline", "name", "url", "datePublished", "dateCreated",
	"reviewRating", "reviewBody", "description", "itemReviewed", "author", "publisher",
}

// node is a decoded JSON-LD object. Any of its properties may hold one value or a list of values.
type node map[string]any

func isClaimReview(properties map[string]json.RawMessage) bool {
	if _, hasClaim := properties["claimReviewed"]; hasClaim {
		return true
	}
	var types any
	return json.Unmarshal(properties["@type"], &types) == nil && node{"@type": types}.hasType("ClaimReview")
}

// decodeNode refuses invalid UTF-8, which encoding/json would replace without an error.
func decodeNode(properties map[string]json.RawMessage) (node, error) {
	decoded := node{}
	for _, name := range reviewProperties {
		rawValue, exists := properties[name]
		if !exists {
			continue
		}
		if !utf8.Valid(rawValue) {
			return nil, fmt.Errorf("%s is not valid UTF-8; save the file as UTF-8", name)
		}
		var value any
		if err := json.Unmarshal(rawValue, &value); err != nil {
			return nil, fmt.Errorf("decode %s: %w", name, err)
		}
		decoded[name] = value
	}
	return decoded, nil
}

// hasType matches a suffix, so that "schema:ClaimReview" is a ClaimReview and
// "NewsMediaOrganization" is an Organization.
func (n node) hasType(name string) bool {
	return slices.ContainsFunc(n.listValues("@type"), func(value any) bool {
		return strings.HasSuffix(extractText(value), name)
	})
}

func (n node) listValues(name string) []any {
	if values, isList := n[name].([]any); isList {
		return values
	}
	return []any{n[name]}
}

// getText returns the first text that is not blank among the properties with the given names.
func (n node) getText(names ...string) string {
	for _, name := range names {
		for _, value := range n.listValues(name) {
			if text := extractText(value); text != "" {
				return text
			}
		}
	}
	return ""
}

// getScalar is getText for one property that may also be written as a number or a boolean.
func (n node) getScalar(name string) string {
	switch value := n[name].(type) {
	case float64:
		return strconv.FormatFloat(value, 'f', -1, 64)
	case bool:
		return strconv.FormatBool(value)
	}
	return n.getText(name)
}

// listNodes returns a property's objects. A text in place of an object becomes its textProperty.
func (n node) listNodes(name, textProperty string) []node {
	var nodes []node
	for _, value := range n.listValues(name) {
		switch value := value.(type) {
		case map[string]any:
			nodes = append(nodes, value)
		case string:
			nodes = append(nodes, node{textProperty: value})
		}
	}
	return nodes
}

// extractText returns a trimmed string or the @value of a value object, and otherwise "".
func extractText(value any) string {
	if object, isObject := value.(map[string]any); isObject {
		value = object["@value"]
	}
	text, _ := value.(string)
	return model.TrimText(strings.ReplaceAll(text, "\r\n", "\n"))
}
