// Package translation holds the supported languages and texts that exist once per language.
package translation

import (
	"database/sql/driver"
	"encoding/json"
	"fmt"
	"io/fs"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/danielgtaylor/huma/v2"

	"growbench/server/internal/apperror"
)

// Language is an ISO 639-1 code.
type Language string

// English is the fallback language.
const English Language = "en"

// Languages lists the supported languages.
var Languages = []Language{English, "es", "nl", "pl", "ro", "uk"}

// ParseLanguage returns the supported language with this code, or English.
func ParseLanguage(code string) Language {
	if slices.Contains(Languages, Language(code)) {
		return Language(code)
	}
	return English
}

// Schema implements huma.SchemaProvider.
func (Language) Schema(huma.Registry) *huma.Schema {
	schema := &huma.Schema{Type: huma.TypeString}
	for _, language := range Languages {
		schema.Enum = append(schema.Enum, string(language))
	}
	return schema
}

// Text is one text in several languages, stored as jsonb.
type Text map[Language]string

// Pick returns the text in the first of the preferred languages that has one, else in any language.
func (t Text) Pick(preferred ...Language) string {
	for _, language := range slices.Concat(preferred, Languages) {
		if t[language] != "" {
			return t[language]
		}
	}
	return ""
}

// TrimRequired drops blank translations, and refuses a text with none left or with one over maxLength characters.
func (t Text) TrimRequired(field string, maxLength int) (Text, error) {
	trimmed := Text{}
	for _, language := range Languages {
		text := strings.TrimSpace(t[language])
		if utf8.RuneCountInString(text) > maxLength {
			return nil, apperror.ErrTooLong.WithField(field).WithParameters(apperror.Parameters{"limit": maxLength})
		}
		if text != "" {
			trimmed[language] = text
		}
	}
	if len(trimmed) == 0 {
		return nil, apperror.ErrRequired.WithField(field)
	}
	return trimmed, nil
}

// Scan implements sql.Scanner.
func (t *Text) Scan(value any) error {
	*t = nil
	switch encoded := value.(type) {
	case nil:
		return nil
	case []byte:
		return json.Unmarshal(encoded, t)
	default:
		return fmt.Errorf("cannot scan %T into translation.Text", value)
	}
}

// Value implements driver.Valuer. A nil text is stored as an empty object.
func (t Text) Value() (driver.Value, error) {
	if t == nil {
		return "{}", nil
	}
	encoded, err := json.Marshal(t)
	return string(encoded), err
}

// GormDataType names the column type for GORM.
func (Text) GormDataType() string { return "jsonb" }

// Schema implements huma.SchemaProvider.
func (Text) Schema(huma.Registry) *huma.Schema {
	properties := map[string]*huma.Schema{}
	for _, language := range Languages {
		properties[string(language)] = &huma.Schema{Type: huma.TypeString}
	}
	return &huma.Schema{Type: huma.TypeObject, Properties: properties, AdditionalProperties: false}
}

// Catalog maps a message key to its translations.
type Catalog map[string]Text

// MustLoadCatalog reads an embedded JSON catalog. It panics when a message lacks a language.
func MustLoadCatalog(files fs.FS, name string) Catalog {
	var catalog Catalog
	content, err := fs.ReadFile(files, name)
	if err == nil {
		err = json.Unmarshal(content, &catalog)
	}
	if err != nil {
		panic(fmt.Sprintf("load catalog %s: %v", name, err))
	}
	for key, text := range catalog {
		for _, language := range Languages {
			if text[language] == "" {
				panic(fmt.Sprintf("catalog %s: message %q has no %q text", name, key, language))
			}
		}
	}
	return catalog
}

// Format returns a message with its placeholders replaced, given as pairs such as "{name}", "Marta".
func (c Catalog) Format(language Language, key string, placeholderPairs ...string) string {
	return strings.NewReplacer(placeholderPairs...).Replace(c[key].Pick(language))
}
