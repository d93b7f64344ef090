package database

import (
	"encoding/base64"
	"encoding/json"

	"growbench/server/internal/apperror"
)

// PageRequest holds the query parameters of a keyset-paginated list. Embed it in an operation's input.
type PageRequest struct {
	Cursor string `query:"cursor" maxLength:"2000" doc:"The nextCursor of the previous page."`
	Limit  int    `query:"limit" minimum:"1" maximum:"200" default:"50"`
}

// Page is one page of a list.
type Page[Item any] struct {
	Items      []Item `json:"items"`
	NextCursor string `json:"nextCursor,omitempty" doc:"Absent on the last page."`
}

// DecodeCursor fills key with the sort key of the previous page's last row. It returns false for the first page.
func (r PageRequest) DecodeCursor(key any) (hasCursor bool, err error) {
	if r.Cursor == "" {
		return false, nil
	}
	encodedKey, err := base64.RawURLEncoding.DecodeString(r.Cursor)
	if err != nil || json.Unmarshal(encodedKey, key) != nil {
		return false, apperror.ErrInvalid.WithField("cursor")
	}
	return true, nil
}

// NewPage builds a page from rows that were selected with LIMIT request.Limit+1.
func NewPage[Item, Key any](request PageRequest, rows []Item, getKey func(Item) Key) (Page[Item], error) {
	if len(rows) <= request.Limit {
		return Page[Item]{Items: rows}, nil
	}
	items := rows[:request.Limit]
	encodedKey, err := json.Marshal(getKey(items[len(items)-1]))
	return Page[Item]{Items: items, NextCursor: base64.RawURLEncoding.EncodeToString(encodedKey)}, err
}
