package database

import (
	"bytes"
	"database/sql/driver"
	"slices"

	"github.com/google/uuid"
	"github.com/lib/pq"
)

// UUIDArray maps a uuid[] column and serves as the argument of "= ANY(?)". A nil array is stored as empty.
type UUIDArray []uuid.UUID

// Scan implements sql.Scanner.
func (a *UUIDArray) Scan(value any) error {
	var texts pq.StringArray
	err := texts.Scan(value)
	*a = make(UUIDArray, len(texts))
	for index := 0; index < len(texts) && err == nil; index++ {
		(*a)[index], err = uuid.Parse(texts[index])
	}
	return err
}

// Value implements driver.Valuer.
func (a UUIDArray) Value() (driver.Value, error) {
	return pq.Array(append([]uuid.UUID{}, a...)).Value()
}

// GormDataType names the column type for GORM.
func (UUIDArray) GormDataType() string { return "uuid[]" }

// Unique returns the ids in ascending order, without repeats.
func (a UUIDArray) Unique() UUIDArray {
	return slices.Compact(slices.SortedFunc(slices.Values(a), func(left, right uuid.UUID) int { return bytes.Compare(left[:], right[:]) }))
}

// Overlaps reports whether the arrays share an id.
func (a UUIDArray) Overlaps(other UUIDArray) bool {
	return slices.ContainsFunc(a, func(id uuid.UUID) bool { return slices.Contains(other, id) })
}

// TextArray maps a text[] column to strings of a named type. A nil array is stored as empty.
type TextArray[Element ~string] []Element

// Scan implements sql.Scanner.
func (a *TextArray[Element]) Scan(value any) error {
	var texts pq.StringArray
	if err := texts.Scan(value); err != nil {
		return err
	}
	*a = make(TextArray[Element], len(texts))
	for index, text := range texts {
		(*a)[index] = Element(text)
	}
	return nil
}

// Value implements driver.Valuer.
func (a TextArray[Element]) Value() (driver.Value, error) {
	texts := make(pq.StringArray, len(a))
	for index, element := range a {
		texts[index] = string(element)
	}
	return texts.Value()
}

// GormDataType names the column type for GORM.
func (TextArray[Element]) GormDataType() string { return "text[]" }
