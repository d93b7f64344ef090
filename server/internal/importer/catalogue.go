package importer

import (
	"cmp"
	"context"
	"reflect"
	"strings"

	"github.com/google/uuid"

	"growbench/server/internal/crop"
)

// planProducts creates and updates products. An empty cell keeps the stored value, as it does in every kind.
func (p *plan) planProducts(_ context.Context, records []*record) error {
	for _, r := range records {
		stored := p.readProduct(r)
		product := stored
		product.BotanicalName = cmp.Or(r.readText("botanicalName"), stored.BotanicalName)
		product.UnitsPerTray = cmp.Or(r.readInteger("unitsPerTray", 1, maxUnitsPerTray), stored.UnitsPerTray)
		product.IconName = cmp.Or(r.readText("picture"), stored.IconName)
		product.SKU = cmp.Or(stored.SKU, r.readCode("sku"))
		if name, size := cmp.Or(r.readText("product"), stored.Name), r.readText("size"); normalizeName(name, size) != normalizeName(stored.Name, stored.Size) {
			product.Name, product.Size = name, cmp.Or(size, stored.Size)
		}
		if product.SKU != "" {
			r.claim("sku", "sku:"+strings.ToLower(product.SKU))
		}
		if r.refusal != nil {
			continue
		}
		product = p.ensureProduct(r, product, &p.summary.Created)
		if r.claim("product", product.ID.String()) && stored.ID != uuid.Nil {
			change := ImportChange{Row: r.row.Number, Label: product.FormatName(), Detail: product.SKU}
			addUpdate(p, !reflect.DeepEqual(product, stored), change, p.crop.UpdateProduct, product.ID, crop.UpdateProductInput{ProductInput: toProductInput(product)})
		}
	}
	return nil
}

func (p *plan) planLocations(_ context.Context, records []*record) error {
	for _, r := range records {
		name, code, areaName := r.readName("location", "locationCode"), r.readCode("locationCode"), r.readText("area")
		if name == "" && code == "" {
			requireValue[string](r, "location", nil)
		}
		r.checkLength("area", areaName, maxAreaNameLength)
		stored := p.findLocation(r, name, code)
		if r.refusal != nil || (stored.ID != uuid.Nil && !r.claim("location", stored.ID.String())) {
			continue
		}
		location := stored
		if areaName != "" && normalizeName(areaName) != p.archivedAreaNames[stored.AreaID] {
			location.AreaID = p.ensureArea(r, areaName)
		}
		if stored.ID == uuid.Nil {
			r.claim("location", p.ensureLocation(r, location, &p.summary.Created).ID.String())
			continue
		}
		if code != "" {
			location.Name = cmp.Or(name, stored.Name)
		}
		change := ImportChange{Row: r.row.Number, Label: location.Name, Detail: location.Code}
		addUpdate(p, location != stored, change, p.crop.UpdateLocation, location.ID, crop.UpdateLocationInput{LocationInput: toLocationInput(location)})
	}
	return nil
}
