package importer

import (
	"fmt"
	"math"
	"regexp"
	"strconv"
	"strings"
	"time"

	"github.com/xuri/excelize/v2"

	"growbench/server/internal/calendar"
)

const (
	// A week without a year is the first with its number from this many weeks ago.
	pastWeekCount = 13
	// maxYearDistance keeps a year such as 2027 from being read as week 27 of 2020.
	maxYearDistance  = 5
	minYear, maxYear = 1900, 2199
)

var (
	groupSpaces       = strings.NewReplacer(" ", "", "'", "", "’", "")
	ambiguousPattern  = regexp.MustCompile(`^[1-9]\d{0,2}[.,]\d{3}$`)
	plainPattern      = regexp.MustCompile(`^\d+([.,]\d+)?$`)
	spaceGroupPattern = regexp.MustCompile(`^\d{1,3}([ '’]\d{3})+([.,]\d+)?$`)
	commaGroupPattern = regexp.MustCompile(`^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$`)
	pointGroupPattern = regexp.MustCompile(`^[1-9]\d{0,2}(\.\d{3})+(,\d+)?$`)

	timeSuffixPattern = regexp.MustCompile(`[ T]\d{1,2}:\d\d.*$`)
	serialDatePattern = regexp.MustCompile(`^[3-6]\d{4}(\.\d+)?$`)
	yearFirstPattern  = regexp.MustCompile(`^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$`)
	yearLastPattern   = regexp.MustCompile(`^(\d\d?)[-/.](\d\d?)[-/.](\d{4}|\d\d)$`)
	namedMonthLayouts = []string{"2 Jan 2006", "2 January 2006", "Jan 2, 2006", "January 2, 2006", "2-Jan-06", "2-Jan-2006", "20060102"}

	weekWordPattern = regexp.MustCompile(`(?i)week|wk|semana|sem|tydzie[nń]|tydz|s[aă]pt(?:[aă]m[aâ]na)?|тиждень|тижд|kw|[wstт]`)
	// A workbook stores both 2027.1 and 2027.10 as the first.
	truncatedWeekPattern = regexp.MustCompile(`^\d{4}\.[1-5]$`)
	digitsPattern        = regexp.MustCompile(`^[ .]*(\d{1,6})(?:[-/., ]+(\d{1,4}))?$`)
)

// ImportAmbiguity is a value that could be read in another way, and how it was read.
type ImportAmbiguity struct {
	Value  string `json:"value"`
	ReadAs string `json:"readAs"`
}

// ImportAmbiguities holds the first example of each kind of ambiguous value in a file.
type ImportAmbiguities struct {
	Number *ImportAmbiguity `json:"number,omitempty"`
	Date   *ImportAmbiguity `json:"date,omitempty"`
	Week   *ImportAmbiguity `json:"week,omitempty"`
}

// valueParser reads numbers, dates and weeks as people type them, and notes every guess that it makes.
type valueParser struct {
	currentWeek   calendar.Week
	isWorkbook    bool
	usesEpoch1904 bool
	readsDecimals bool
	isMonthFirst  bool
	weekYear      int
	ambiguities   ImportAmbiguities
}

func noteAmbiguity(example **ImportAmbiguity, value string, readAs any) {
	if *example == nil {
		*example = &ImportAmbiguity{Value: value, ReadAs: fmt.Sprint(readAs)}
	}
}

// parseNumber reads a number that is not negative, with a decimal comma or point and any thousands separator.
func (p *valueParser) parseNumber(text string) (float64, error) {
	isAmbiguous := ambiguousPattern.MatchString(text)
	// A workbook stores the number 1.125 just so, and never with a trailing zero.
	isStoredFraction := p.isWorkbook && strings.Contains(text, ".") && !strings.HasSuffix(text, "0")
	digits := text
	switch {
	case isAmbiguous && (p.readsDecimals || isStoredFraction):
	case commaGroupPattern.MatchString(text):
		digits = strings.ReplaceAll(text, ",", "")
	case pointGroupPattern.MatchString(text):
		digits = strings.ReplaceAll(text, ".", "")
	case spaceGroupPattern.MatchString(text):
		digits = groupSpaces.Replace(text)
	}
	number, err := strconv.ParseFloat(strings.Replace(digits, ",", ".", 1), 64)
	if err != nil || !plainPattern.MatchString(digits) {
		return 0, errNotANumber
	}
	if isAmbiguous && !isStoredFraction {
		noteAmbiguity(&p.ambiguities.Number, text, number)
	}
	return number, nil
}

func (p *valueParser) parseInteger(text string, minimum, maximum int) (int, error) {
	number, err := p.parseNumber(text)
	if err != nil {
		return 0, err
	}
	// A formula's result can be off by a rounding error.
	if math.Abs(number-math.Round(number)) > 1e-6 {
		return 0, errNotWhole
	}
	if err := checkRange(math.Round(number), minimum, maximum); err != nil {
		return 0, err
	}
	return int(math.Round(number)), nil
}

// parseMinutes reads hours, as "38,5" or "38:30".
func (p *valueParser) parseMinutes(text string, maxHours int) (int, error) {
	hoursText, minutesText, hasMinutes := strings.Cut(text, ":")
	hours, err := p.parseNumber(hoursText)
	if err == nil && hasMinutes {
		var minutes int
		minutes, err = p.parseInteger(strings.TrimSuffix(minutesText, ":00"), 0, 59)
		hours += float64(minutes) / 60
	}
	if err == nil {
		err = checkRange(hours, 0, maxHours)
	}
	return int(math.Round(hours * 60)), err
}

func (p *valueParser) parseDate(text string) (calendar.Date, error) {
	text = timeSuffixPattern.ReplaceAllString(text, "")
	if serialDatePattern.MatchString(text) {
		serial, _ := strconv.ParseFloat(text, 64)
		instant, _ := excelize.ExcelDateToTime(serial, p.usesEpoch1904)
		return calendar.DateOf(instant, time.UTC), nil
	}
	if parts := yearFirstPattern.FindStringSubmatch(text); parts != nil {
		return parseLayout(strings.Join(parts[1:], "-"), "2006-1-2")
	}
	parts := yearLastPattern.FindStringSubmatch(text)
	if parts == nil {
		return parseLayout(text, namedMonthLayouts...)
	}
	day, month := parts[1], parts[2]
	if p.isMonthFirst {
		day, month = month, day
	}
	date, err := parseLayout(day+"-"+month+"-"+parts[3], "2-1-2006", "2-1-06")
	if swapped, swapErr := parseLayout(month+"-"+day+"-"+parts[3], "2-1-2006", "2-1-06"); err == nil && swapErr == nil && swapped != date {
		noteAmbiguity(&p.ambiguities.Date, text, date)
	}
	return date, err
}

func parseLayout(text string, layouts ...string) (calendar.Date, error) {
	for _, layout := range layouts {
		if instant, err := time.Parse(layout, text); err == nil && instant.Year() >= minYear && instant.Year() <= maxYear {
			return calendar.DateOf(instant, time.UTC), nil
		}
	}
	return "", errNotADate
}

// isMonthFirstDate reports whether text can only be a date with its month first, such as 04/23/2027.
func isMonthFirstDate(text string) bool {
	parts := yearLastPattern.FindStringSubmatch(timeSuffixPattern.ReplaceAllString(text, ""))
	return parts != nil && parseDigits(parts[1]) <= 12 && parseDigits(parts[2]) > 12
}

// parseWeek reads "14", "wk 14", "W14", "2714", "202714", "2027-W14", "14/2027" or a date.
func (p *valueParser) parseWeek(text string) (calendar.Week, error) {
	if date, err := p.parseDate(text); err == nil {
		return date.Week(), nil
	}
	parts := digitsPattern.FindStringSubmatch(strings.TrimSuffix(strings.TrimRight(weekWordPattern.ReplaceAllString(text, " "), " ."), ".0"))
	// "14 weeks" is a duration.
	if parts == nil || strings.HasSuffix(strings.ToLower(text), "s") || (p.isWorkbook && truncatedWeekPattern.MatchString(text)) {
		return "", errNotAWeek
	}
	first, second := parts[1], parts[2]
	var week calendar.Week
	switch {
	case len(first) == 4 && len(second) > 0 && len(second) <= 2:
		week = calendar.NewWeek(parseDigits(first), parseDigits(second))
	case len(first) <= 2 && len(second) == 4:
		week = calendar.NewWeek(parseDigits(second), parseDigits(first))
	case second != "":
		return "", errNotAWeek
	case len(first) == 4 || len(first) == 6:
		week = calendar.NewWeek(2000+parseDigits(strings.TrimPrefix(first[:len(first)-2], "20")), parseDigits(first[len(first)-2:]))
		if yearDistance := getYear(week) - getYear(p.currentWeek); max(yearDistance, -yearDistance) > maxYearDistance {
			return "", errNotAWeek
		}
	default:
		week = p.completeWeek(parseDigits(first))
		if week.IsValid() {
			noteAmbiguity(&p.ambiguities.Week, text, week)
		}
	}
	if getYear(week) < minYear || getYear(week) > maxYear || !week.IsValid() {
		return "", errNotAWeek
	}
	return week, nil
}

func (p *valueParser) completeWeek(number int) calendar.Week {
	if p.weekYear != 0 {
		return calendar.NewWeek(p.weekYear, number)
	}
	earliest := p.currentWeek.AddWeeks(-pastWeekCount)
	year := getYear(earliest)
	if week := calendar.NewWeek(year, number); week >= earliest {
		return week
	}
	return calendar.NewWeek(year+1, number)
}

func getYear(week calendar.Week) int { return parseDigits(string(week[:4])) }

// parseDigits takes text that a pattern has limited to a few digits.
func parseDigits(text string) int {
	number, _ := strconv.Atoi(text)
	return number
}
