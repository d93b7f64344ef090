package importer

import (
	"net/http"

	"growbench/server/internal/apperror"
)

func defineProblem(code apperror.Code, title string) *apperror.Problem {
	return apperror.Define(http.StatusUnprocessableEntity, code, title)
}

var (
	errEmptyFile      = defineProblem("transfer.empty_file", "The table has no row below its header")
	errMissingColumns = defineProblem("transfer.missing_columns", "No column is mapped to a required field")
	errRefusedRows    = defineProblem("transfer.refused_rows", "Some rows are refused and skipsRefusedRows is false")

	errNotANumber       = defineProblem("transfer.not_a_number", "The cell is not a number of 0 or more")
	errNotWhole         = defineProblem("transfer.not_whole", "The cell is not a whole number")
	errNotADate         = defineProblem("transfer.not_a_date", "The cell is not a date")
	errNotAWeek         = defineProblem("transfer.not_a_week", "The cell is not an existing week")
	errNotSevenDays     = defineProblem("transfer.not_seven_days", "The cell does not hold seven numbers")
	errUnknownChoice    = defineProblem("transfer.unknown_choice", "The cell is not one of choices")
	errUnknownSKU       = defineProblem("transfer.unknown_sku", "No product has this SKU, and the row has no product name")
	errNotATag          = defineProblem("transfer.not_a_tag", "The cell is not a namesake tag")
	errNotAnAllocation  = defineProblem("transfer.not_an_allocation", "The cell is not a list of batch codes with quantities")
	errUnknownBatch     = defineProblem("transfer.unknown_batch", "No active batch of the row's product has batchCode")
	errTooManyStages    = defineProblem("transfer.too_many_stages", "The file names more new growth stages than limit")
	errTruncatedCode    = defineProblem("transfer.truncated_code", "The cell is a code in scientific notation")
	errExtraCells       = defineProblem("transfer.extra_cells", "The row has more cells than the header")
	errSummaryRow       = defineProblem("transfer.summary_row", "The row is a total or a repeated header")
	errRepeatedRow      = defineProblem("transfer.repeated_row", "An earlier row, firstRow, names the same record")
	errAmbiguousRecord  = defineProblem("transfer.ambiguous_record", "Several stored records match the cell")
	errArchivedRecord   = defineProblem("transfer.archived_record", "The cell names an archived record")
	errDifferentProduct = defineProblem("transfer.different_product", "The stored batch with this code holds another product")
	errDifferentName    = defineProblem("transfer.different_name", "An earlier row gives this SKU to the product in name")
	errOwnAdminRole     = defineProblem("transfer.own_admin_role", "The row would end the importing admin's access")
)

func checkRange(number float64, minimum, maximum int) error {
	if number < float64(minimum) {
		return apperror.ErrTooLow.WithParameters(apperror.Parameters{"limit": minimum})
	}
	if number > float64(maximum) {
		return apperror.ErrTooHigh.WithParameters(apperror.Parameters{"limit": maximum})
	}
	return nil
}
