package endpoint

import (
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/danielgtaylor/huma/v2"
	"github.com/danielgtaylor/huma/v2/validation"

	"growbench/server/internal/apperror"
)

// limitProblems maps Huma's validation messages to problems that name the limit.
var limitProblems = map[string]*apperror.Problem{
	validation.MsgExpectedMaxLength:     apperror.ErrTooLong,
	validation.MsgExpectedMinLength:     apperror.ErrTooShort,
	validation.MsgExpectedMaximumNumber: apperror.ErrTooHigh,
	validation.MsgExpectedMaxItems:      apperror.ErrTooHigh,
	validation.MsgExpectedMinimumNumber: apperror.ErrTooLow,
}

func newRequestProblem(request huma.Context, status int, message string, causes ...error) huma.StatusError {
	if status == http.StatusRequestEntityTooLarge {
		return apperror.ErrBodyTooLarge.WithParameters(apperror.Parameters{"limitMb": request.Operation().MaxBodyBytes >> 20})
	}
	return newProblem(status, message, causes...)
}

// newProblem replaces Huma's errors, which echo request values and internal error text.
func newProblem(status int, _ string, causes ...error) huma.StatusError {
	cause := errors.Join(causes...)
	if problem, isProblem := errors.AsType[*apperror.Problem](cause); isProblem {
		return problem.WithField(trimLocation(problem.Field))
	}
	if detail, isDetail := errors.AsType[*huma.ErrorDetail](cause); isDetail {
		return convertValidationError(detail)
	}
	if status >= http.StatusInternalServerError {
		return apperror.Convert(cause)
	}
	return apperror.ErrInvalid
}

func convertValidationError(detail *huma.ErrorDetail) *apperror.Problem {
	field := trimLocation(detail.Location)
	var missingProperty string
	if _, err := fmt.Sscanf(detail.Message, validation.MsgExpectedRequiredProperty, &missingProperty); err == nil {
		return apperror.ErrRequired.WithField(strings.TrimPrefix(field+"."+missingProperty, "."))
	}
	if detail.Value == "" || detail.Message == fmt.Sprintf(validation.MsgExpectedMinItems, 1) {
		return apperror.ErrRequired.WithField(field)
	}
	for format, problem := range limitProblems {
		prefix, _, _ := strings.Cut(format, "%")
		var limit float64
		if _, err := fmt.Sscanf(detail.Message, prefix+"%g", &limit); err == nil {
			return problem.WithField(field).WithParameters(apperror.Parameters{"limit": limit})
		}
	}
	problem := apperror.ErrInvalid.WithField(field)
	problem.Title = detail.Message
	return problem
}

// trimLocation turns "body.lines[0].qty" into "lines[0].qty".
func trimLocation(location string) string {
	_, field, _ := strings.Cut(location, ".")
	return field
}
