// Package apperror defines the problem+json errors that the API returns.
package apperror

import (
	"fmt"
	"maps"
	"slices"

	"github.com/danielgtaylor/huma/v2"
)

// Code identifies a problem as "<feature>.<reason>". The app translates it.
type Code string

// Parameters are the values that the app inserts into the translated message.
type Parameters map[string]any

// Problem is an RFC 9457 problem document.
type Problem struct {
	Status     int        `json:"status"`
	Code       Code       `json:"code"`
	Title      string     `json:"title" doc:"English description for developers and logs."`
	Field      string     `json:"field,omitempty" doc:"The request property that the problem is about."`
	Parameters Parameters `json:"parameters,omitempty"`
}

var definedCodes []Code

// Define declares a problem. Call it at package level, so that the OpenAPI file lists the code.
func Define(status int, code Code, title string) *Problem {
	definedCodes = append(definedCodes, code)
	return &Problem{Status: status, Code: code, Title: title}
}

// WithField returns a copy that names the request property at fault.
func (p *Problem) WithField(field string) *Problem {
	problem := *p
	problem.Field = field
	return &problem
}

// WithParameters returns a copy with the parameters added.
func (p *Problem) WithParameters(parameters Parameters) *Problem {
	problem := *p
	problem.Parameters = Parameters{}
	maps.Copy(problem.Parameters, p.Parameters)
	maps.Copy(problem.Parameters, parameters)
	return &problem
}

func (p *Problem) Error() string { return fmt.Sprintf("%s: %s", p.Code, p.Title) }

// Is matches problems by code, whatever their field and parameters.
func (p *Problem) Is(target error) bool {
	other, isProblem := target.(*Problem)
	return isProblem && other.Code == p.Code
}

// GetStatus implements huma.StatusError.
func (p *Problem) GetStatus() int { return p.Status }

// ContentType implements huma.ContentTypeFilter.
func (*Problem) ContentType(string) string { return "application/problem+json" }

// Schema lists every defined code.
func (Code) Schema(huma.Registry) *huma.Schema {
	schema := &huma.Schema{Type: huma.TypeString}
	for _, code := range slices.Sorted(slices.Values(definedCodes)) {
		schema.Enum = append(schema.Enum, string(code))
	}
	return schema
}
