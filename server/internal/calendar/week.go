package calendar

import (
	"fmt"
	"net/http"
	"strconv"
	"strings"
	"time"

	"github.com/danielgtaylor/huma/v2"

	"growbench/server/internal/apperror"
)

// ErrInvalidWeek refuses a week that its year does not have, such as 2027-W53.
var ErrInvalidWeek = apperror.Define(http.StatusUnprocessableEntity, "common.invalid_week", "The ISO week does not exist")

// Week is an ISO week such as "2027-W14". Weeks compare with < and ==.
type Week string

// NewWeek formats a year and week number. The result may not exist; see IsValid.
func NewWeek(year, number int) Week { return Week(fmt.Sprintf("%04d-W%02d", year, number)) }

// Week returns the ISO week that contains the date.
func (d Date) Week() Week { return NewWeek(d.StartIn(time.UTC).ISOWeek()) }

// Monday returns the first date of the week.
func (w Week) Monday() Date { return DateOf(w.getStart(), time.UTC) }

// getStart returns the week's first instant in UTC. Malformed text yields one in another week, which IsValid detects.
func (w Week) getStart() time.Time {
	yearText, numberText, _ := strings.Cut(string(w), "-W")
	year, _ := strconv.Atoi(yearText)
	number, _ := strconv.Atoi(numberText)
	januaryFourth := time.Date(year, time.January, 4, 0, 0, 0, 0, time.UTC)
	return januaryFourth.AddDate(0, 0, 7*(number-1)-int(januaryFourth.Weekday()+6)%7)
}

// IsValid reports whether the text names an existing ISO week.
func (w Week) IsValid() bool { return w.AddWeeks(0) == w }

// AddWeeks returns the week weekCount weeks later.
func (w Week) AddWeeks(weekCount int) Week {
	return NewWeek(w.getStart().AddDate(0, 0, 7*weekCount).ISOWeek())
}

// WeeksUntil returns the number of weeks from w to other, negative when other is earlier.
func (w Week) WeeksUntil(other Week) int { return w.Monday().DaysUntil(other.Monday()) / 7 }

// ListWeeks returns the weeks from first to last, inclusive.
func ListWeeks(first, last Week) []Week {
	var weeks []Week
	for start, lastStart := first.getStart(), last.getStart(); !start.After(lastStart); start = start.AddDate(0, 0, 7) {
		weeks = append(weeks, NewWeek(start.ISOWeek()))
	}
	return weeks
}

// Schema implements huma.SchemaProvider.
func (Week) Schema(huma.Registry) *huma.Schema {
	return &huma.Schema{Type: huma.TypeString, Pattern: `^2\d{3}-W\d{2}$`}
}

// Resolve validates every Week in a request, at any depth.
func (w *Week) Resolve(_ huma.Context, path *huma.PathBuffer) []error {
	if w == nil || *w == "" || w.IsValid() {
		return nil
	}
	return []error{ErrInvalidWeek.WithField(path.String()).WithParameters(apperror.Parameters{"week": *w})}
}
