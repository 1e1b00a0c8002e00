package api

// getOrDefault returns the value of an optional field, or defaultValue if it is absent.
func getOrDefault[Value any](optional *Value, defaultValue Value) Value {
	if optional == nil {
		return defaultValue
	}
	return *optional
}

// toNullable returns nil for empty text, which the API sends as null.
func toNullable[Text ~string](text Text) *Text {
	if text == "" {
		return nil
	}
	return &text
}

// mapItems converts each item. The result is never nil, so JSON has [] for an empty list.
func mapItems[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}
