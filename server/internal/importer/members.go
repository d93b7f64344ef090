package importer

import (
	"cmp"
	"context"
	"reflect"
	"slices"
	"strings"

	"github.com/google/uuid"

	"growbench/server/internal/access"
	"growbench/server/internal/apperror"
	"growbench/server/internal/organization"
	"growbench/server/internal/translation"
)

func (p *plan) planMembers(ctx context.Context, records []*record) error {
	var members []organization.Member
	if err := p.db.Use(ctx).Where("org_id = ?", p.actor.OrgID).Find(&members).Error; err != nil {
		return err
	}
	membersByNumber, membersByName := map[string][]organization.Member{}, map[string][]organization.Member{}
	for _, member := range members {
		name := normalizeName(member.DisplayName)
		membersByName[name] = append(membersByName[name], member)
		if member.PayrollNumber != "" {
			membersByNumber[member.PayrollNumber] = append(membersByNumber[member.PayrollNumber], member)
		}
	}
	for _, r := range records {
		name, number := strings.TrimSpace(r.readName("name", "roles")+" "+r.readText("lastName")), r.readCode("payrollNumber")
		if name == "" {
			r.refuse("name", apperror.ErrRequired)
		}
		r.checkLength("name", name, maxLengthsByField["name"])
		candidates := narrowNamesakes(r, membersByNumber[number], describeMember)
		if len(candidates) == 0 {
			// A namesake with another payroll number is another person.
			candidates = slices.DeleteFunc(slices.Clone(membersByName[normalizeName(name)]), func(member organization.Member) bool {
				return number != "" && member.PayrollNumber != ""
			})
			candidates = narrowNamesakes(r, candidates, describeMember)
		}
		stored := organization.Member{Roles: []access.Role{access.Worker}, StartDate: p.actor.Today()}
		key := cmp.Or(r.readNamesakeTag(), number, "name:"+normalizeName(name))
		if len(candidates) > 1 {
			r.refuse("name", errAmbiguousRecord)
		} else if len(candidates) == 1 {
			stored, key = candidates[0], candidates[0].ID.String()
		}
		input := p.readMember(r, stored)
		input.DisplayName, input.PayrollNumber = name, cmp.Or(number, stored.PayrollNumber)
		if areaNames := p.readAreaNames(r); r.claim("name", key) {
			p.addMember(r, stored, input, areaNames)
		}
	}
	return nil
}

func describeMember(member organization.Member) (id uuid.UUID, isInUse bool) {
	return member.ID, member.Active
}

func toMemberInput(member organization.Member) organization.MemberInput {
	return organization.MemberInput{
		DisplayName: member.DisplayName, Roles: member.Roles, AreaIDs: member.AreaIDs, StartDate: member.StartDate,
		Language: member.Language, ContractMin: member.ContractMin, WorkingMinutes: member.WorkingMinutes, PayrollNumber: member.PayrollNumber,
	}
}

func (p *plan) readMember(r *record, stored organization.Member) organization.MemberInput {
	input := toMemberInput(stored)
	if roles := readChoices(r, "roles", access.AllRoles); len(roles) > 0 {
		input.Roles = roles
	}
	if languages := readChoices(r, "language", translation.Languages); len(languages) > 0 {
		input.Language = &languages[0]
	}
	input.StartDate = *cmp.Or(r.readDate("startDate"), &stored.StartDate)
	// A workbook stores "38:30" as a fraction of days, so such a cell is read as it is shown.
	contractCell := r.row.GetCell(r.findColumn("contractHours"))
	contractMin := readValue(r, r.findColumn("contractHours"), func(value string) (int, error) {
		if strings.Contains(contractCell.Text, ":") {
			value = contractCell.Text
		}
		return p.parser.parseMinutes(value, maxContractHours)
	})
	if contractMin != nil {
		if input.ContractMin = contractMin; *contractMin == 0 {
			input.ContractMin = nil
		}
	}
	if workingMinutes := readValue(r, r.findColumn("workingHours"), p.parser.parseWorkingWeek); workingMinutes != nil {
		input.WorkingMinutes = *workingMinutes
	}
	if stored.ID == p.actor.MemberID && (!slices.Contains(input.Roles, access.Admin) || input.StartDate > p.actor.Today()) {
		r.refuse("name", errOwnAdminRole)
	}
	return input
}

// parseWorkingWeek reads seven days' hours, such as "8 8 8 8 4 0 0".
func (p *valueParser) parseWorkingWeek(text string) (workingMinutes []int32, err error) {
	days := strings.Fields(text)
	if len(days) != 7 {
		return nil, errNotSevenDays
	}
	for _, day := range days {
		minutes, err := p.parseMinutes(day, 24)
		if err != nil {
			return nil, err
		}
		workingMinutes = append(workingMinutes, int32(minutes))
	}
	return workingMinutes, nil
}

func (p *plan) readAreaNames(r *record) []string {
	// The name of a stored area may itself contain a comma.
	text, names := r.readText("area"), r.readList("area")
	if len(names) > 1 && p.areaIDsByName[normalizeName(text)] != uuid.Nil {
		return []string{text}
	}
	for _, name := range names {
		r.checkLength("area", name, maxAreaNameLength)
	}
	return names
}

func (p *plan) addMember(r *record, stored organization.Member, input organization.MemberInput, areaNames []string) {
	if len(areaNames) > 0 {
		input.AreaIDs = slices.DeleteFunc(slices.Clone(stored.AreaIDs), func(id uuid.UUID) bool { return p.archivedAreaNames[id] == "" })
		for _, name := range areaNames {
			input.AreaIDs = append(input.AreaIDs, p.ensureArea(r, name))
		}
		input.AreaIDs = input.AreaIDs.Unique()
	}
	details := make([]string, len(input.Roles))
	for index, role := range input.Roles {
		details[index] = FormatTitle(p.actor.Language, string(role))
	}
	change := ImportChange{Row: r.row.Number, Label: input.DisplayName, Detail: strings.Join(append(details, areaNames...), ", ")}
	if stored.ID != uuid.Nil {
		addUpdate(p, !reflect.DeepEqual(input, toMemberInput(stored)), change, p.organizations.UpdateMember, stored.ID, input)
		return
	}
	id := r.generateID()
	p.summary.Created.add(change)
	p.summary.CreatedMemberIDs = append(p.summary.CreatedMemberIDs, id)
	addCall(p, p.organizations.CreateMember, organization.CreateMemberInput{ClientID: id, MemberInput: input})
}
