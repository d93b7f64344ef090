package importer

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"growbench/server/internal/apperror"
	"growbench/server/internal/crop"
	"growbench/server/internal/organization"
	"growbench/server/internal/spreadsheet"
)

// directory finds the areas, products and locations that rows name, those that the plan will create included.
type directory struct {
	areaIDsByName map[string]uuid.UUID
	// archivedAreaNames are by id. A record that is still in such an area stays there.
	archivedAreaNames map[uuid.UUID]string
	productsByID      map[uuid.UUID]*crop.Product
	productsBySKU     map[string]*crop.Product
	productsByName    map[string][]*crop.Product
	locationsByCode   map[string]*crop.Location
	locationsByName   map[string][]*crop.Location
	// firstProductsBySKU holds each SKU's product as the file first spelled it.
	firstProductsBySKU map[string]crop.Product
	// reservedLocationCodes are those that some row may name, which a generated code must not take.
	reservedLocationCodes map[string]bool
}

// nameNormalizer makes "Lavender 'Hidcote' 2L" and "Lavender ‘Hidcote’ 2 L" the same name.
var nameNormalizer = strings.NewReplacer(" ", "", "'", "", "‘", "", "’", "", `"`, "", "“", "", "”", "", ",", ".")

func normalizeName(parts ...string) string {
	return strings.TrimSuffix(nameNormalizer.Replace(crop.NormalizeSearchText(strings.Join(parts, ""))), ".")
}

func (p *plan) loadDirectory(ctx context.Context, rows []spreadsheet.Row) error {
	p.directory = directory{
		areaIDsByName: map[string]uuid.UUID{}, archivedAreaNames: map[uuid.UUID]string{}, productsByID: map[uuid.UUID]*crop.Product{},
		productsBySKU: map[string]*crop.Product{}, productsByName: map[string][]*crop.Product{},
		locationsByCode: map[string]*crop.Location{}, locationsByName: map[string][]*crop.Location{},
		firstProductsBySKU: map[string]crop.Product{}, reservedLocationCodes: map[string]bool{strings.ToLower(p.options.DefaultLocation): true},
	}
	for _, field := range []Field{"location", "locationCode"} {
		index := slices.Index(p.fields, field)
		for _, row := range rows {
			p.reservedLocationCodes[strings.ToLower(row.GetCell(index).Text)] = true
		}
	}
	areas, err := p.organizations.ListAreas(ctx, p.actor)
	if err != nil {
		return err
	}
	for _, area := range areas {
		if area.ArchivedAt == nil {
			p.areaIDsByName[normalizeName(area.Name)] = area.ID
		} else {
			p.archivedAreaNames[area.ID] = normalizeName(area.Name)
		}
	}
	products, err := p.crop.ListProducts(ctx, p.actor)
	if err != nil {
		return err
	}
	for index := range products {
		p.indexProduct(&products[index])
	}
	locations, err := p.crop.ListLocations(ctx, p.actor)
	for index := range locations {
		p.indexLocation(&locations[index])
	}
	return err
}

func (d directory) indexProduct(product *crop.Product) {
	d.productsByID[product.ID] = product
	if product.SKU != "" {
		d.productsBySKU[strings.ToLower(product.SKU)] = product
	}
	name := normalizeName(product.Name, product.Size)
	d.productsByName[name] = append(d.productsByName[name], product)
}

func (d directory) indexLocation(location *crop.Location) {
	d.locationsByCode[strings.ToLower(location.Code)] = location
	if location.ArchivedAt == nil {
		name := normalizeName(location.Name)
		d.locationsByName[name] = append(d.locationsByName[name], location)
	}
}

// ensureArea returns the id of the area with this name, and plans to create it when there is none.
func (p *plan) ensureArea(r *record, name string) uuid.UUID {
	key := normalizeName(name)
	if p.areaIDsByName[key] == uuid.Nil {
		p.areaIDsByName[key] = uuid.New()
		p.summary.NewAreas.add(ImportChange{Row: r.row.Number, Label: name})
		addCall(p, p.organizations.CreateArea, organization.CreateAreaInput{ClientID: p.areaIDsByName[key], Name: name})
	}
	return p.areaIDsByName[key]
}

// readProduct returns the stored product that the row names, or a new one without an id, for ensureProduct.
func (p *plan) readProduct(r *record) crop.Product {
	named := crop.Product{Name: r.readName("product", "sku", "batchCode"), Size: r.readText("size"), SKU: r.readCode("sku")}
	p.checkSKU(r, named)
	if stored := p.productsBySKU[strings.ToLower(named.SKU)]; stored != nil {
		if stored.ArchivedAt != nil {
			r.refuse("sku", errArchivedRecord)
		}
		return *stored
	}
	if named.Name == "" && named.SKU != "" {
		r.refuse("sku", errUnknownSKU)
	} else if named.Name == "" {
		requireValue[string](r, "product", nil)
	}
	// A product with another SKU is another product, whatever its name.
	candidates := slices.DeleteFunc(slices.Clone(p.productsByName[normalizeName(named.Name, named.Size)]), func(product *crop.Product) bool {
		return named.SKU != "" && product.SKU != ""
	})
	candidates = narrowNamesakes(r, candidates, func(product *crop.Product) (uuid.UUID, bool) { return product.ID, product.ArchivedAt == nil })
	if len(candidates) == 0 {
		return named
	}
	if candidates[0].ArchivedAt != nil {
		r.refuse("product", errArchivedRecord)
	} else if len(candidates) > 1 {
		r.refuse("product", errAmbiguousRecord)
	}
	return *candidates[0]
}

// checkSKU refuses a row that gives an earlier row's SKU to another plant, which would be read as the first one.
func (p *plan) checkSKU(r *record, named crop.Product) {
	if named.SKU == "" || named.Name == "" {
		return
	}
	first, isRepeated := p.firstProductsBySKU[strings.ToLower(named.SKU)]
	if !isRepeated {
		p.firstProductsBySKU[strings.ToLower(named.SKU)] = named
	} else if normalizeName(first.Name, first.Size) != normalizeName(named.Name, cmp.Or(named.Size, first.Size)) {
		r.refuse("sku", errDifferentName.WithParameters(apperror.Parameters{"name": first.FormatName()}))
	}
}

// ensureProduct plans to create a product that has no id yet, and lists it in created.
func (p *plan) ensureProduct(r *record, product crop.Product, created *ImportChangeList) crop.Product {
	if product.ID == uuid.Nil {
		product.ID = r.generateID()
		p.indexProduct(&product)
		created.add(ImportChange{Row: r.row.Number, Label: product.FormatName(), Detail: product.SKU})
		addCall(p, p.crop.CreateProduct, crop.CreateProductInput{ClientID: product.ID, ProductInput: toProductInput(product)})
	}
	return product
}

func toProductInput(product crop.Product) crop.ProductInput {
	return crop.ProductInput{
		Name: product.Name, SKU: product.SKU, Size: product.Size, BotanicalName: product.BotanicalName, UnitsPerTray: product.UnitsPerTray, IconName: product.IconName,
	}
}

// findLocation returns the stored location with this code or name, or a new one without an id, for ensureLocation.
func (p *plan) findLocation(r *record, name, code string) crop.Location {
	candidates := p.locationsByName[normalizeName(name)]
	if stored := p.locationsByCode[strings.ToLower(cmp.Or(code, name))]; stored != nil {
		candidates = []*crop.Location{stored}
	} else if code != "" || len(candidates) == 0 {
		return crop.Location{Name: cmp.Or(name, code), Code: code}
	}
	if len(candidates) > 1 {
		r.refuse("location", errAmbiguousRecord)
	} else if candidates[0].ArchivedAt != nil {
		r.refuse("location", errArchivedRecord)
	}
	return *candidates[0]
}

// ensureLocation plans to create a location that has no id yet, and lists it in created.
func (p *plan) ensureLocation(r *record, location crop.Location, created *ImportChangeList) crop.Location {
	if location.ID != uuid.Nil {
		return location
	}
	location.ID = uuid.New()
	for number := len(p.locationsByCode) + 1; location.Code == ""; number++ {
		if code := fmt.Sprintf("l-%d", number); p.locationsByCode[code] == nil && !p.reservedLocationCodes[code] {
			location.Code = strings.ToUpper(code)
		}
	}
	if location.AreaID == uuid.Nil {
		location.AreaID = p.ensureDefaultArea(r)
	}
	p.indexLocation(&location)
	created.add(ImportChange{Row: r.row.Number, Label: location.Name, Detail: location.Code})
	addCall(p, p.crop.CreateLocation, crop.CreateLocationInput{ClientID: location.ID, LocationInput: toLocationInput(location)})
	return location
}

func toLocationInput(location crop.Location) crop.LocationInput {
	return crop.LocationInput{AreaID: location.AreaID, Code: location.Code, Name: location.Name}
}

// ensureDefaultArea returns the only area, or else one named "Nursery".
func (p *plan) ensureDefaultArea(r *record) uuid.UUID {
	if len(p.areaIDsByName) == 1 {
		for _, id := range p.areaIDsByName {
			return id
		}
	}
	return p.ensureArea(r, FormatTitle(p.actor.DefaultLanguage, "defaultPlace"))
}
