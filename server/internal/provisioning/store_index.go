package provisioning

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"

	"tillsight/internal/postgres"
	"tillsight/internal/spreadsheet"
)

// Store is one store of an organization. Code is empty if it has none.
type Store = postgres.ListOrganizationStoresRow

// ListStores returns an organization's stores in the order of their codes.
func ListStores(ctx context.Context, queries *postgres.Queries, orgID uuid.UUID) ([]Store, error) {
	if err := CheckOrganization(ctx, queries, orgID); err != nil {
		return nil, err
	}
	return queries.ListOrganizationStores(ctx, orgID)
}

// storeIndex finds an organization's stores by the text that people type for them.
type storeIndex struct {
	byID   map[string][]Store
	byCode map[string][]Store
	byName map[string][]Store
}

func loadStoreIndex(ctx context.Context, queries *postgres.Queries, orgID uuid.UUID) (storeIndex, error) {
	stores, err := ListStores(ctx, queries, orgID)
	index := storeIndex{byID: map[string][]Store{}, byCode: map[string][]Store{}, byName: map[string][]Store{}}
	for _, store := range stores {
		index.byID[store.ID.String()] = []Store{store}
		index.byName[normalizeName(store.Name)] = append(index.byName[normalizeName(store.Name)], store)
		if store.Code != "" {
			index.byCode[normalizeCode(store.Code)] = append(index.byCode[normalizeCode(store.Code)], store)
		}
	}
	return index, err
}

func normalizeName(name string) string {
	return strings.ReplaceAll(strings.ToLower(collapseSpaces(norm.NFKC.String(name))), "’", "'")
}

// normalizeCode makes "0042" equal to "42", because a spreadsheet drops leading zeros.
func normalizeCode(code string) string {
	code = spreadsheet.RemoveNumberFormat(strings.TrimPrefix(normalizeName(code), "#"))
	for len(code) > 1 && code[0] == '0' {
		code = code[1:]
	}
	return code
}

// findStores returns the stores whose id, code or name is reference.
func (i storeIndex) findStores(reference string) []Store {
	name := normalizeName(reference)
	return slices.Compact(slices.Concat(i.byID[name], i.byCode[normalizeCode(reference)], i.byName[name]))
}

// splitReferences splits list at each separator in turn, but keeps whole a store name that contains one.
func (i storeIndex) splitReferences(list string, separators ...string) []string {
	if len(separators) == 0 || len(i.findStores(list)) > 0 {
		return []string{strings.TrimSpace(list)}
	}
	var references []string
	for part := range strings.SplitSeq(list, separators[0]) {
		references = append(references, i.splitReferences(part, separators[1:]...)...)
	}
	return references
}

// isCommaSeparatedList reports whether each part of a reference such as "1,205" is a store too.
func (i storeIndex) isCommaSeparatedList(reference string) bool {
	parts := strings.Split(reference, ",")
	return len(parts) > 1 && !slices.ContainsFunc(parts, func(part string) bool { return len(i.findStores(part)) == 0 })
}

// resolveStoreIDs returns the distinct ids of a list of store codes, names or ids.
func (i storeIndex) resolveStoreIDs(list string) ([]uuid.UUID, error) {
	storeIDs := []uuid.UUID{}
	var errs []error
	for _, reference := range i.splitReferences(list, "\n", ";", "|", ",") {
		switch stores := i.findStores(reference); {
		case reference == "":
		case len(stores) == 0:
			unknownErr := fmt.Errorf("unknown store %q: no store of the organization has this code, name or id", reference)
			errs = append(errs, cmp.Or(checkNotScientific("store", reference), unknownErr))
		case i.isCommaSeparatedList(reference):
			errs = append(errs, fmt.Errorf("ambiguous store %q: it is both one store and a list; "+
				"use the one store's plain code, or separate the list with semicolons", reference))
		case len(stores) > 1:
			errs = append(errs, fmt.Errorf("ambiguous store %q: several stores match; use a unique code or the id", reference))
		case !slices.Contains(storeIDs, stores[0].ID):
			storeIDs = append(storeIDs, stores[0].ID)
		}
	}
	return storeIDs, errors.Join(errs...)
}
