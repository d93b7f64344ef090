// Package access holds the principal of a request and the table of what each role may do.
package access

import (
	"maps"
	"slices"

	"github.com/danielgtaylor/huma/v2"
)

// Role is one of a member's roles. Roles combine.
type Role string

// The roles.
const (
	Worker     Role = "worker"
	Supervisor Role = "supervisor"
	Sales      Role = "sales"
	Admin      Role = "admin"
)

// Module is a part of the product that an organization can turn on.
type Module string

// The modules.
const (
	TimeModule      Module = "time"
	LeaveModule     Module = "leave"
	PlanningModule  Module = "planning"
	CropModule      Module = "crop"
	SalesModule     Module = "sales"
	KnowledgeModule Module = "knowledge"
)

// AllRoles and AllModules list the values in display order.
var (
	AllRoles   = []Role{Worker, Supervisor, Sales, Admin}
	AllModules = []Module{TimeModule, LeaveModule, PlanningModule, CropModule, SalesModule, KnowledgeModule}
)

// Permission names one row of the access table.
type Permission string

// The permissions. The app receives a member's list with the profile.
const (
	UseProfile       Permission = "profile.use"
	ReadDirectory    Permission = "directory.read"
	UseInbox         Permission = "inbox.use"
	UseToday         Permission = "today.use"
	RecordTime       Permission = "time.record"
	ManageTime       Permission = "time.manage"
	AdministerTime   Permission = "time.administer"
	RequestLeave     Permission = "leave.request"
	ManageLeave      Permission = "leave.manage"
	AdministerLeave  Permission = "leave.administer"
	RecordActivities Permission = "planning.record"
	ManagePlans      Permission = "planning.manage"
	AdministerPlans  Permission = "planning.administer"
	ManageStaff      Permission = "staff.manage"
	ReadCrop         Permission = "crop.read"
	RecordCrop       Permission = "crop.record"
	ManageCrop       Permission = "crop.manage"
	AdministerCrop   Permission = "crop.administer"
	ManageProducts   Permission = "products.manage"
	ManageSales      Permission = "sales.manage"
	ReadReports      Permission = "reports.read"
	SendUpdates      Permission = "updates.send"
	ReadKnowledge    Permission = "knowledge.read"
	EditKnowledge    Permission = "knowledge.administer"
	Administer       Permission = "organization.administer"
)

type rule struct {
	roles []Role
	// modules holds alternatives: one of them must be on. Empty means always on.
	modules          []Module
	allowsNewStarter bool
}

var (
	staffRoles      = []Role{Worker, Supervisor, Admin}
	supervisorRoles = []Role{Supervisor, Admin}
	adminRoles      = []Role{Admin}
	todayModules    = []Module{TimeModule, LeaveModule, PlanningModule}
)

var rules = map[Permission]rule{
	UseProfile:       {roles: AllRoles, allowsNewStarter: true},
	ReadDirectory:    {roles: AllRoles},
	UseInbox:         {roles: AllRoles},
	UseToday:         {roles: staffRoles, modules: todayModules},
	RecordTime:       {roles: staffRoles, modules: []Module{TimeModule}},
	ManageTime:       {roles: supervisorRoles, modules: []Module{TimeModule}},
	AdministerTime:   {roles: adminRoles, modules: []Module{TimeModule}},
	RequestLeave:     {roles: staffRoles, modules: []Module{LeaveModule}},
	ManageLeave:      {roles: supervisorRoles, modules: []Module{LeaveModule}},
	AdministerLeave:  {roles: adminRoles, modules: []Module{LeaveModule}},
	RecordActivities: {roles: staffRoles, modules: []Module{PlanningModule}},
	ManagePlans:      {roles: supervisorRoles, modules: []Module{PlanningModule}},
	AdministerPlans:  {roles: adminRoles, modules: []Module{PlanningModule}},
	ManageStaff:      {roles: supervisorRoles, modules: todayModules},
	ReadCrop:         {roles: AllRoles, modules: []Module{CropModule}},
	RecordCrop:       {roles: staffRoles, modules: []Module{CropModule}},
	ManageCrop:       {roles: supervisorRoles, modules: []Module{CropModule}},
	AdministerCrop:   {roles: adminRoles, modules: []Module{CropModule}},
	ManageProducts:   {roles: []Role{Supervisor, Sales, Admin}, modules: []Module{CropModule}},
	ManageSales:      {roles: []Role{Sales, Admin}, modules: []Module{SalesModule}},
	ReadReports:      {roles: supervisorRoles, modules: []Module{CropModule, PlanningModule}},
	SendUpdates:      {roles: supervisorRoles},
	ReadKnowledge:    {roles: AllRoles, modules: []Module{KnowledgeModule}, allowsNewStarter: true},
	EditKnowledge:    {roles: adminRoles, modules: []Module{KnowledgeModule}},
	Administer:       {roles: adminRoles},
}

func listAllPermissions() []Permission { return slices.Sorted(maps.Keys(rules)) }

// Schema implements huma.SchemaProvider.
func (Role) Schema(huma.Registry) *huma.Schema { return NewEnumSchema(AllRoles) }

// Schema implements huma.SchemaProvider.
func (Module) Schema(huma.Registry) *huma.Schema { return NewEnumSchema(AllModules) }

// Schema implements huma.SchemaProvider.
func (Permission) Schema(huma.Registry) *huma.Schema { return NewEnumSchema(listAllPermissions()) }

// NewEnumSchema describes a string type by its values.
func NewEnumSchema[Value ~string](values []Value) *huma.Schema {
	schema := &huma.Schema{Type: huma.TypeString}
	for _, value := range values {
		schema.Enum = append(schema.Enum, string(value))
	}
	return schema
}
