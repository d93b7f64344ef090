package crop

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"
)

// Letters with a stroke have no Unicode decomposition.
var strokedLetters = strings.NewReplacer("ł", "l", "ø", "o", "đ", "d")

// NormalizeSearchText lowers the case and removes accents, exactly as the app's function of the same name does.
func NormalizeSearchText(text string) string {
	withoutMarks := strings.Map(func(character rune) rune {
		if character >= '\u0300' && character <= '\u036f' {
			return -1
		}
		return character
	}, norm.NFD.String(strings.ToLower(text)))
	return strokedLetters.Replace(withoutMarks)
}

// buildSearchText replaces typographic apostrophes, so that "Miss Jessopp's" matches either spelling.
func buildSearchText(parts ...string) string {
	return strings.Join(strings.Fields(strings.ReplaceAll(NormalizeSearchText(strings.Join(parts, " ")), "’", "'")), " ")
}

func (b *Batch) setSearchText(product Product, location Location) {
	b.SearchText = b.NormalizedCode + " " + product.SearchText + " " + location.SearchText
}

// rebuildSearchTexts is setSearchText for every batch whose column (product_id or location_id) equals id.
func (s *Service) rebuildSearchTexts(ctx context.Context, column string, id uuid.UUID) error {
	query := s.db.Use(ctx)
	// Locking first keeps the id order, and lets the update see a child that a concurrent split created.
	if err := query.Exec("SELECT FROM batches WHERE "+column+" = ? ORDER BY id FOR NO KEY UPDATE", id).Error; err != nil {
		return err
	}
	return query.Exec(`UPDATE batches SET search_text = normalized_code || ' ' || products.search_text || ' ' || locations.search_text
		FROM products, locations WHERE products.id = product_id AND locations.id = location_id AND `+column+" = ?", id).Error
}
