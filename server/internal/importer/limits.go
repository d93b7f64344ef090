package importer

import (
	"fmt"
	"reflect"
	"strconv"

	"github.com/xuri/excelize/v2"

	"growbench/server/internal/crop"
	"growbench/server/internal/organization"
	"growbench/server/internal/sales"
)

// defaultMaxLength bounds a cell that is not stored as it is, such as a list of roles.
const defaultMaxLength = 2000

// The HTTP layer checks the tags of the services' inputs. An import bypasses it, so it reads the same tags.
var (
	maxLengthsByField = map[Field]int{
		"name":            getTagLimit[organization.MemberInput]("DisplayName", "maxLength"),
		"payrollNumber":   getTagLimit[organization.MemberInput]("PayrollNumber", "maxLength"),
		"product":         getTagLimit[crop.ProductInput]("Name", "maxLength"),
		"size":            getTagLimit[crop.ProductInput]("Size", "maxLength"),
		"sku":             getTagLimit[crop.ProductInput]("SKU", "maxLength"),
		"botanicalName":   getTagLimit[crop.ProductInput]("BotanicalName", "maxLength"),
		"picture":         getTagLimit[crop.ProductInput]("IconName", "maxLength"),
		"location":        getTagLimit[crop.LocationInput]("Name", "maxLength"),
		"locationCode":    getTagLimit[crop.LocationInput]("Code", "maxLength"),
		"batchCode":       getTagLimit[crop.CreateBatchInput]("Code", "maxLength"),
		"stage":           crop.MaxTermLength,
		"assignedBatches": excelize.TotalCellChars,
		"customer":        getTagLimit[sales.CommitmentTerms]("CustomerName", "maxLength"),
		"reference":       getTagLimit[sales.CommitmentTerms]("Reference", "maxLength"),
	}
	maxAreaNameLength = getTagLimit[organization.CreateAreaInput]("Name", "maxLength")
	maxUnitsPerTray   = getTagLimit[crop.ProductInput]("UnitsPerTray", "maximum")
	maxContractHours  = getTagLimit[organization.MemberInput]("ContractMin", "maximum") / 60
)

func getTagLimit[Input any](fieldName, tagName string) int {
	field, _ := reflect.TypeFor[Input]().FieldByName(fieldName)
	limit, err := strconv.Atoi(field.Tag.Get(tagName))
	if err != nil {
		panic(fmt.Sprintf("%s.%s has no numeric %s tag", reflect.TypeFor[Input](), fieldName, tagName))
	}
	return limit
}
