package importer

import (
	"fmt"
	"math"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"growbench/server/internal/calendar"
)

func newParser() *valueParser { return &valueParser{currentWeek: "2027-W05"} }

func FuzzParseWeek(f *testing.F) {
	for _, text := range []string{"14", "wk 14", "W14", "2714", "202714", "2027-W14", "14/2027", "03/04/2027", "46484", "2026-W53", "0000-00", "тижд. 9", ""} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		week, err := newParser().parseWeek(text)
		if err != nil {
			return
		}
		require.True(t, week.IsValid(), week)
	})
}

func FuzzParseWeekForms(f *testing.F) {
	f.Add(uint8(0))
	f.Add(uint8(47))
	f.Fuzz(func(t *testing.T, weekOffset uint8) {
		expected := calendar.Week("2026-W45").AddWeeks(int(weekOffset))
		year, number := string(expected[:4]), string(expected[6:])
		for _, text := range []string{string(expected), year[2:] + number, year + number, "wk " + number + "/" + year, string(expected.Monday().AddDays(6))} {
			week, err := newParser().parseWeek(text)
			require.NoError(t, err, text)
			require.Equal(t, expected, week, text)
		}
	})
}

func FuzzParseNumber(f *testing.F) {
	for _, text := range []string{"1200", "1.250", "12,5", "1 200,50", "1,234,567.5", "1.2.3", "1e3", "NaN", "-1", "0x10", ""} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		number, err := newParser().parseNumber(text)
		if err != nil {
			return
		}
		require.Empty(t, strings.Trim(text, "0123456789., '’"))
		require.True(t, number >= 0 && !math.IsInf(number, 0), number)
	})
}

func FuzzParseGroupedInteger(f *testing.F) {
	f.Add(uint32(1250))
	f.Add(uint32(1_000_000))
	f.Fuzz(func(t *testing.T, value uint32) {
		expected := int(value % math.MaxInt32)
		for _, separator := range []string{"", ",", ".", " ", "'"} {
			text := strconv.Itoa(expected)
			for index := len(text) - 3; index > 0; index -= 3 {
				text = fmt.Sprint(text[:index], separator, text[index:])
			}
			number, err := newParser().parseInteger(text, 0, math.MaxInt32)
			require.NoError(t, err, text)
			require.Equal(t, expected, number, text)
		}
	})
}
