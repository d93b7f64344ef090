package importer

import (
	"embed"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"growbench/server/internal/crop"
	"growbench/server/internal/spreadsheet"
	"growbench/server/internal/translation"
)

// Kind is a kind of record that can be imported.
type Kind string

// Field is what a column holds.
type Field string

// Two fields are not columns of a template: an ignored column, and a forecast column whose header is its week.
const (
	ignoredField    Field = "ignored"
	weekColumnField Field = "weekColumn"
)

// Kinds lists the kinds in the order in which they should be imported.
var Kinds = []Kind{"members", "products", "locations", "batches", "forecasts", "commitments"}

// fieldsByKind is in the order of a template's columns. An alias that fits two fields goes to the earlier one.
var fieldsByKind = map[Kind][]Field{
	"members":     {"name", "lastName", "roles", "area", "startDate", "language", "contractHours", "workingHours", "payrollNumber", "namesakeTag"},
	"products":    {"product", "size", "sku", "botanicalName", "unitsPerTray", "picture", "namesakeTag"},
	"locations":   {"location", "locationCode", "area"},
	"batches":     {"batchCode", "product", "size", "sku", "quantity", "location", "locationCode", "stage", "sownOn", "pottedOn", "readyWeek", "namesakeTag"},
	"forecasts":   {"product", "size", "sku", "week", "quantity", "namesakeTag"},
	"commitments": {"customer", "product", "size", "sku", "week", "quantity", "type", "reference", "assignedBatches", "namesakeTag"},
}

// fieldsOutsideTemplates are read when a file has them, but nobody needs to type them.
var fieldsOutsideTemplates = []Field{"lastName", "assignedBatches", "namesakeTag"}

var requiredFieldsByKind = map[Kind][]Field{
	"members":     {"name"},
	"products":    {"product"},
	"locations":   {"location"},
	"batches":     {"product", "quantity"},
	"forecasts":   {"product", "week", "quantity"},
	"commitments": {"customer", "product", "week", "quantity"},
}

const (
	nameAliases = "name,nombre,naam,nazwa,nume,denumire,назва,description,descripción,omschrijving,"
	codeAliases = "code,codigo,cod,kod,код,"
	weekAliases = "week,wk,weeknr,week number,semana,sem,tydzien,tydz,saptamana,sapt,тиждень,тижд,"
)

// aliases are other usual headers and values, besides a key's own title in every language.
var aliases = map[string]string{
	"name":          "full name,first name,employee,worker,member,staff,trabajador,empleado,medewerker,voornaam,imie,pracownik,prenume,angajat,піб,працівник",
	"lastName":      "surname,family name,apellido",
	"roles":         "role,rol,rola,роль",
	"area":          "areas,department,dept,team,zonas,departamento,afdelingen,afd,dzial,departament,відділ",
	"startDate":     "start,started,hired,inicio,alta,in dienst,datum in dienst,od,початок",
	"language":      "lang",
	"contractHours": "hours,hrs,weekly hours,hours per week,contract,contract hours,horas,uren,uren per week,godziny,godz,ore,години",
	"payrollNumber": codeAliases + "payroll,payroll no,employee no,employee number,staff no,persnr,personeelsnr,marca",
	"product":       nameAliases + "plant,plants name,plant name,product name,item,variety,cultivar,crop,planta,variedad,articulo,plantnaam,artikel,gewas,roslina,odmiana,soi,рослина,сорт",
	"size":          "pot,pot size,container,maceta,formato,potmaat,pojemnik,doniczka,ghiveci,горщик",
	"sku":           codeAliases + "product code,item code,item no,article,article no,art no,artnr,artikelnr,artikelcode",
	"botanicalName": "botanical,latin,latin name,scientific name,latijnse naam,nazwa lacinska",
	"unitsPerTray":  "units per tray,per tray,tray,tray size,bandeja,taca,tava,касета",
	"location":      nameAliases + "loc,place,house,tunnel,bed,bay,ubic,standplaats,plaats,vak,kas,miejsce,lok,місце",
	"locationCode":  codeAliases + "loc code",
	"batchCode":     codeAliases + "batch,batch no,batch number,lot,lot no,lote,partij,partijnr,partijnummer,partia,nr partii,партія",
	"quantity":      "qty,quant,count,stock,amount,units,pcs,plants,in stock,on hand,forecast,cant,unidades,uds,existencias,aant,stuks,voorraad,prognose,szt,sztuk,stan,buc,stoc,к-сть,кільк,шт",
	"stage":         "growth stage,status,estado,etapa,faza,стан",
	"sownOn":        "sown on,sow date,sowing date,sowing,fecha de siembra,zaaidatum,data siewu,data semanarii,дата посіву",
	"pottedOn":      "potted on,pot date,potting date,oppotdatum",
	"readyWeek":     weekAliases + "ready,ready wk,ready date,available,available from,saleable,disponible,gereed,leverbaar,gotowe,gata,готовність",
	"week":          weekAliases + "delivery week,delivery,delivery date,date,entrega,fecha,leverweek,leverdatum,datum,dostawa,data,livrare,доставка,дата",
	"customer":      "customer name,cust,buyer,afnemer,klantnaam,odbiorca,замовник,покупець",
	"reference":     "ref,po,order no,order number,ordernr,nr zamowienia",
	"admin":         "administrator",
	"reservation":   "reserved,reservado,gereserveerd",
	"order":         "ordered,bestelling,besteld",
	"total":         "totals,subtotal,grand total,sum,suma,subtotaal,eindtotaal,усього,всього",
	"en":            "en", "es": "es", "nl": "nl", "pl": "pl", "ro": "ro", "uk": "uk,ua",
}

var (
	//go:embed messages.json
	messageFiles embed.FS
	messages     = translation.MustLoadCatalog(messageFiles, "messages.json")

	titlesByKey, aliasesByKey = buildVocabulary()
	unitPattern               = regexp.MustCompile(`\(.*\)|\[.*\]`)
)

// normalizeWord drops case, accents, spaces and punctuation.
func normalizeWord(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return character
		}
		return -1
	}, crop.NormalizeSearchText(text))
}

func buildVocabulary() (titles, alternatives map[string][]string) {
	titles, alternatives = map[string][]string{}, map[string][]string{}
	for key, text := range messages {
		titles[key] = []string{normalizeWord(key)}
		for _, title := range text {
			titles[key] = append(titles[key], normalizeWord(title))
		}
		for alias := range strings.SplitSeq(aliases[key], ",") {
			alternatives[key] = append(alternatives[key], normalizeWord(alias))
		}
	}
	return titles, alternatives
}

// matchKey returns the key that text names in any language. A title takes precedence over an alias.
func matchKey[Key ~string](text string, keys ...Key) (match Key, isFound bool) {
	word := normalizeWord(text)
	for _, vocabulary := range []map[string][]string{titlesByKey, aliasesByKey} {
		for _, key := range keys {
			if word != "" && slices.Contains(vocabulary[string(key)], word) {
				return key, true
			}
		}
	}
	return match, false
}

// FormatTitle returns the name of a kind, field, role or commitment type as an import reads it.
func FormatTitle(language translation.Language, key string) string {
	return messages.Format(language, key)
}

// BuildTemplate returns a kind's sheet with its header and no rows.
func BuildTemplate(kind Kind, language translation.Language) spreadsheet.Sheet {
	sheet := spreadsheet.Sheet{Name: FormatTitle(language, string(kind))}
	for _, field := range fieldsByKind[kind] {
		if !slices.Contains(fieldsOutsideTemplates, field) {
			sheet.Header = append(sheet.Header, FormatTitle(language, string(field)))
		}
	}
	return sheet
}
