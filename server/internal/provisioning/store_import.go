package provisioning

import (
	"context"
	"errors"
	"fmt"
	"io"
	"slices"

	"github.com/google/uuid"

	"tillsight/internal/postgres"
	"tillsight/internal/spreadsheet"
)

var storeColumns = spreadsheet.Columns{
	Required: []string{"name", "timezone"},
	Optional: []string{"code", "id"},
	Aliases:  map[string]string{"storename": "name", "storecode": "code", "storenumber": "code", "storeid": "id"},
}

// ImportStores creates or updates one store per row of a CSV file. If any row is invalid, it writes nothing.
func ImportStores(ctx context.Context, database *postgres.Database, orgID uuid.UUID, file io.Reader, isDryRun bool) (Changes[Store], error) {
	planner := storeImportPlanner{rowNumbers: rowNumberByKey{}, previousByName: map[string]Store{}}
	err := database.RunInTransaction(ctx, func(queries *postgres.Queries) (err error) {
		if planner.storeParser, err = loadStoreParser(ctx, queries, orgID); err != nil {
			return err
		}
		if err := spreadsheet.ReadRows(file, storeColumns, planner.planRow); err != nil || isDryRun {
			return err
		}
		return saveStores(ctx, queries, orgID, planner.changes)
	})
	return planner.changes, err
}

// saveStores writes changes, and sets the id of each store in changes.Created.
func saveStores(ctx context.Context, queries *postgres.Queries, orgID uuid.UUID, changes Changes[Store]) (err error) {
	for _, update := range changes.Updated {
		store := update.After
		params := postgres.UpdateStoreParams{ID: store.ID, Code: store.Code, Name: store.Name, Timezone: store.Timezone}
		if err := queries.UpdateStore(ctx, params); err != nil {
			return fmt.Errorf("update store %s: %w", store.ID, err)
		}
	}
	for index, store := range changes.Created {
		if changes.Created[index].ID, err = insertStore(ctx, queries, orgID, store); err != nil {
			return err
		}
	}
	return nil
}

type storeImportPlanner struct {
	storeParser
	rowNumbers     rowNumberByKey
	previousByName map[string]Store
	changes        Changes[Store]
}

func (p *storeImportPlanner) planRow(row spreadsheet.Row) error {
	store, err := p.parseStore(StoreInput{
		ID: row.Cells["id"], Code: row.Cells["code"], Name: row.Cells["name"], Timezone: row.Cells["timezone"],
	})
	if err := errors.Join(err, p.checkUniqueInFile(store, row.Number)); err != nil {
		return err
	}
	matches := p.findExistingStores(store)
	if len(matches) > 1 {
		return fmt.Errorf("%d existing stores match %q; add the code or the id", len(matches), store.Name)
	}
	if len(matches) == 0 {
		p.changes.Created = append(p.changes.Created, store)
		return p.checkCodeAvailable(store)
	}

	existing := matches[0]
	store.ID = existing.ID
	if store.Code == "" || normalizeCode(store.Code) == normalizeCode(existing.Code) {
		store.Code = existing.Code
	}
	if store == existing {
		p.changes.UnchangedCount++
	} else {
		p.changes.Updated = append(p.changes.Updated, Update[Store]{Before: existing, After: store})
	}
	return errors.Join(p.checkCodeAvailable(store), p.rowNumbers.addKey("store "+store.ID.String(), row.Number))
}

func (p *storeImportPlanner) checkUniqueInFile(store Store, rowNumber int) error {
	var idErr, codeErr, nameErr error
	if store.ID != uuid.Nil {
		idErr = p.rowNumbers.addKey("id "+store.ID.String(), rowNumber)
	}
	if store.Code != "" {
		codeErr = p.rowNumbers.addKey("code "+normalizeCode(store.Code), rowNumber)
	}
	if name := normalizeName(store.Name); name != "" {
		// Two stores may share a name if each has a code or an id.
		err := p.rowNumbers.addKey(fmt.Sprintf("name %q", name), rowNumber)
		if hasOnlyName(store) || hasOnlyName(p.previousByName[name]) {
			nameErr = err
		}
		p.previousByName[name] = store
	}
	return errors.Join(idErr, codeErr, nameErr)
}

func hasOnlyName(store Store) bool {
	return store.ID == uuid.Nil && store.Code == ""
}

// findExistingStores matches by id if store has one, else by code, else by name unless the two codes differ.
func (p *storeImportPlanner) findExistingStores(store Store) []Store {
	if store.ID != uuid.Nil {
		return p.stores.byID[store.ID.String()]
	}
	if matches := p.stores.byCode[normalizeCode(store.Code)]; len(matches) > 0 {
		return matches
	}
	return slices.DeleteFunc(slices.Clone(p.stores.byName[normalizeName(store.Name)]), func(existing Store) bool {
		return store.Code != "" && existing.Code != ""
	})
}
