package crop

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/database"
)

// ProductInput holds the editable fields of a product.
type ProductInput struct {
	Name          string `json:"name" maxLength:"120"`
	SKU           string `json:"sku,omitempty" maxLength:"60"`
	Size          string `json:"size,omitempty" maxLength:"40"`
	BotanicalName string `json:"botanicalName,omitempty" maxLength:"120"`
	UnitsPerTray  *int   `json:"unitsPerTray,omitempty" minimum:"1" maximum:"10000"`
	IconName      string `json:"iconName,omitempty" maxLength:"40"`
}

// CreateProductInput is the request to create a product.
type CreateProductInput struct {
	ClientID uuid.UUID `json:"clientId"`
	ProductInput
}

// UpdateProductInput is the request to edit, archive or restore a product.
type UpdateProductInput struct {
	ProductInput
	IsArchived bool `json:"isArchived,omitempty"`
}

// ListProducts returns every product, archived ones included, by name.
func (s *Service) ListProducts(ctx context.Context, actor *access.Principal) (products []Product, err error) {
	err = s.db.Use(ctx).Where("org_id = ?", actor.OrgID).Order("search_text, id").Find(&products).Error
	return products, err
}

// CreateProduct stores a new product.
func (s *Service) CreateProduct(ctx context.Context, actor *access.Principal, input CreateProductInput) (Product, error) {
	product := Product{ID: input.ClientID, OrgID: actor.OrgID}
	if err := input.applyTo(&product); err != nil {
		return Product{}, err
	}
	if _, err := database.CreateOnce(s.db.Use(ctx), actor.OrgID, product.ID, &product); err != nil {
		return Product{}, mapProductError(err)
	}
	return product, s.publishChange(ctx, actor.OrgID, "Products")
}

// UpdateProduct edits, archives or restores a product.
func (s *Service) UpdateProduct(ctx context.Context, actor *access.Principal, productID uuid.UUID, input UpdateProductInput) (product Product, err error) {
	err = s.db.Transact(ctx, func(ctx context.Context) error {
		if product, err = database.Lock[Product](s.db.Use(ctx), actor.OrgID, productID); err != nil {
			return err
		}
		previousSearchText := product.SearchText
		if err := input.applyTo(&product); err != nil {
			return err
		}
		if input.IsArchived && product.ArchivedAt == nil {
			if err := s.requireNoActiveBatch(ctx, "product_id", productID); err != nil {
				return err
			}
		}
		product.setArchived(actor, input.IsArchived)
		if err := s.db.Use(ctx).Select("*").Updates(&product).Error; err != nil {
			return mapProductError(err)
		}
		if product.SearchText != previousSearchText {
			if err := s.rebuildSearchTexts(ctx, "product_id", productID); err != nil {
				return err
			}
		}
		return s.publishChange(ctx, actor.OrgID, "Products", "Batches")
	})
	return product, err
}

func (input ProductInput) applyTo(product *Product) (err error) {
	product.Name, err = apperror.TrimRequired("name", input.Name)
	product.SKU, product.Size = strings.TrimSpace(input.SKU), strings.TrimSpace(input.Size)
	product.BotanicalName, product.UnitsPerTray, product.IconName = strings.TrimSpace(input.BotanicalName), input.UnitsPerTray, input.IconName
	product.SearchText = buildSearchText(product.Name, product.Size, product.BotanicalName, product.SKU)
	return err
}

func mapProductError(err error) error {
	return database.MapConstraint(err, "products_sku_unique", apperror.ErrDuplicate.WithField("sku"))
}

func (s *Service) requireNoActiveBatch(ctx context.Context, column string, id uuid.UUID) error {
	var hasBatches bool
	if err := s.db.Use(ctx).Raw("SELECT EXISTS (SELECT FROM batches WHERE "+column+" = ? AND quantity > 0)", id).Scan(&hasBatches).Error; err != nil {
		return err
	}
	if hasBatches {
		return ErrHasBatches.WithField("isArchived")
	}
	return nil
}
