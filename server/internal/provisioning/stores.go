package provisioning

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"tillsight/internal/postgres"
)

// StoreInput is a store as typed. ID and Code are optional.
type StoreInput struct {
	ID       string
	Code     string
	Name     string
	Timezone string
}

// storeParser validates a StoreInput against the database's current contents.
type storeParser struct {
	stores                     storeIndex
	timezones                  []string
	otherOrganizationsStoreIDs []uuid.UUID
}

// CreateStore returns the id of a new store.
func CreateStore(ctx context.Context, database *postgres.Database, orgID uuid.UUID, input StoreInput) (uuid.UUID, error) {
	parser, err := loadStoreParser(ctx, database.Queries, orgID)
	if err != nil {
		return uuid.Nil, err
	}
	store, err := parser.parseStore(input)
	if err != nil {
		return uuid.Nil, err
	}
	if owners := parser.stores.byID[store.ID.String()]; len(owners) > 0 {
		return uuid.Nil, fmt.Errorf("id %s already belongs to store %q", store.ID, owners[0].Name)
	}
	if err := parser.checkCodeAvailable(store); err != nil {
		return uuid.Nil, err
	}
	return insertStore(ctx, database.Queries, orgID, store)
}

func insertStore(ctx context.Context, queries *postgres.Queries, orgID uuid.UUID, store Store) (uuid.UUID, error) {
	storeID := cmp.Or(store.ID, uuid.New())
	err := queries.InsertStore(ctx, postgres.InsertStoreParams{
		ID: storeID, OrgID: orgID, Code: store.Code, Name: store.Name, Timezone: store.Timezone,
	})
	if err != nil {
		return uuid.Nil, fmt.Errorf("insert store %q: %w", store.Name, err)
	}
	return storeID, nil
}

func loadStoreParser(ctx context.Context, queries *postgres.Queries, orgID uuid.UUID) (parser storeParser, err error) {
	if parser.stores, err = loadStoreIndex(ctx, queries, orgID); err != nil {
		return parser, err
	}
	if parser.timezones, err = queries.ListTimeZones(ctx); err != nil {
		return parser, err
	}
	parser.otherOrganizationsStoreIDs, err = queries.ListOtherOrganizationsStoreIDs(ctx, orgID)
	return parser, err
}

func (p storeParser) parseStore(input StoreInput) (Store, error) {
	var store Store
	var idErr, codeErr, nameErr, timezoneErr error
	if input.ID != "" {
		store.ID, idErr = p.parseID(input.ID)
	}
	if input.Code != "" {
		store.Code, codeErr = parseCode(input.Code)
	}
	store.Name, nameErr = parseText("name", input.Name)
	store.Timezone, timezoneErr = p.parseTimezone(input.Timezone)
	return store, errors.Join(idErr, codeErr, nameErr, timezoneErr)
}

func (p storeParser) parseID(text string) (uuid.UUID, error) {
	storeID, err := uuid.Parse(text)
	if err != nil {
		return uuid.Nil, fmt.Errorf("id %q is not a UUID; a store number belongs in code", text)
	}
	if slices.Contains(p.otherOrganizationsStoreIDs, storeID) {
		return uuid.Nil, fmt.Errorf("id %s belongs to a store of another organization", storeID)
	}
	return storeID, nil
}

// parseTimezone returns the zone's canonical spelling, so "america/new york" is America/New_York.
func (p storeParser) parseTimezone(text string) (string, error) {
	typedName := strings.ReplaceAll(collapseSpaces(text), " ", "_")
	for _, timezone := range p.timezones {
		if strings.EqualFold(timezone, typedName) {
			return timezone, nil
		}
	}
	return "", fmt.Errorf("timezone %q is not an IANA zone name such as America/Chicago", text)
}

func (p storeParser) checkCodeAvailable(store Store) error {
	for _, owner := range p.stores.byCode[normalizeCode(store.Code)] {
		if owner.ID != store.ID {
			return fmt.Errorf("code %q already belongs to store %q", store.Code, owner.Name)
		}
	}
	return nil
}
