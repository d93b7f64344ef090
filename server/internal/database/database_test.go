package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"gorm.io/gorm"

	"growbench/server/internal/apitest"
)

func TestLimitIsALiteralSoThatCachedPlansKnowIt(t *testing.T) {
	query := apitest.NewServer(t).DB.Use(t.Context()).Session(&gorm.Session{DryRun: true})

	statement := query.Table("areas").Limit(51).Find(&[]map[string]any{}).Statement

	assert.Equal(t, `SELECT * FROM "areas" LIMIT 51`, statement.SQL.String())
}
