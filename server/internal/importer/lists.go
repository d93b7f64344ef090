package importer

import (
	"regexp"
	"strings"
)

var listItemPattern = regexp.MustCompile(`\s*"((?:[^"]|"")*)"\s*(?:[,;]|$)|([^,;]+)`)

// FormatList returns a cell that holds several items. One that contains a separator or a quotation mark is quoted, as in CSV.
func FormatList(items []string) string {
	texts := make([]string, len(items))
	for index, item := range items {
		if texts[index] = item; strings.ContainsAny(item, `,;"`) {
			texts[index] = `"` + strings.ReplaceAll(item, `"`, `""`) + `"`
		}
	}
	return strings.Join(texts, ", ")
}

// parseList splits a cell such as `Tunnels; "Beds, north"`.
func parseList(text string) (items []string) {
	for _, parts := range listItemPattern.FindAllStringSubmatch(text, -1) {
		if item := strings.TrimSpace(strings.ReplaceAll(parts[1], `""`, `"`) + parts[2]); item != "" {
			items = append(items, item)
		}
	}
	return items
}
