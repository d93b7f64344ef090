package importer

import (
	"encoding/hex"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"
)

// A namesake tag is the end of a record's id, such as "#1c9e04b7". An export gives one to the products and members that
// their names and codes do not identify. A record that is created from a tagged row gets an id with the same end.
const tagByteCount = 4

var namesakeTagPattern = regexp.MustCompile(`^#[0-9a-f]{8}$`)

// Identity is what a row can say about a product or a member. Code is the SKU or the payroll number.
type Identity struct {
	ID         uuid.UUID
	Name, Code string
}

// FormatNamesakeTag returns the tag of the record with this id.
func FormatNamesakeTag(id uuid.UUID) string {
	return "#" + hex.EncodeToString(id[len(id)-tagByteCount:])
}

// FindNamesakes returns the ids of the records that an import could confuse without a tag.
func FindNamesakes(identities []Identity) map[uuid.UUID]bool {
	countsByName, countsByCode, isNameWithoutCode := map[string]int{}, map[string]int{}, map[string]bool{}
	for _, identity := range identities {
		name := normalizeName(identity.Name)
		countsByName[name]++
		countsByCode[identity.Code]++
		isNameWithoutCode[name] = isNameWithoutCode[name] || identity.Code == ""
	}
	isNamesake := map[uuid.UUID]bool{}
	for _, identity := range identities {
		name := normalizeName(identity.Name)
		if (countsByName[name] > 1 && isNameWithoutCode[name]) || (identity.Code != "" && countsByCode[identity.Code] > 1) {
			isNamesake[identity.ID] = true
		}
	}
	return isNamesake
}

func (r *record) readNamesakeTag() string {
	tag := strings.ToLower(r.readText("namesakeTag"))
	if tag != "" && !namesakeTagPattern.MatchString(tag) {
		r.refuse("namesakeTag", errNotATag)
		return ""
	}
	return tag
}

// generateID returns the id of a product or member that the row creates.
func (r *record) generateID() uuid.UUID {
	id := uuid.New()
	tagBytes, _ := hex.DecodeString(strings.TrimPrefix(r.readNamesakeTag(), "#"))
	copy(id[len(id)-tagByteCount:], tagBytes)
	return id
}

// narrowNamesakes returns the candidate with the row's tag. Without a tag, it prefers those that are in use.
func narrowNamesakes[Record any](r *record, candidates []Record, describe func(Record) (id uuid.UUID, isInUse bool)) []Record {
	tag := r.readNamesakeTag()
	matches := slices.DeleteFunc(slices.Clone(candidates), func(candidate Record) bool {
		id, isInUse := describe(candidate)
		if tag != "" {
			return FormatNamesakeTag(id) != tag
		}
		return !isInUse
	})
	if len(matches) == 0 && tag == "" {
		return candidates
	}
	return matches
}
