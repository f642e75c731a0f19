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

var userColumns = spreadsheet.Columns{
	Required: []string{"name", "phone", "role", "stores"},
	Aliases:  map[string]string{"fullname": "name", "displayname": "name", "phonenumber": "phone", "store": "stores"},
}

// UserImportOptions controls ImportUsers.
type UserImportOptions struct {
	// PhoneRegion is the region of the phone numbers without a country code.
	PhoneRegion string
	IsDryRun    bool
	Passwords   PasswordOptions
}

// ImportUsers creates or updates one user per row of a CSV file, matched by phone number. An existing user keeps
// their password, and stays disabled if they were. If any row is invalid, it writes nothing.
func ImportUsers(ctx context.Context, database *postgres.Database, orgID uuid.UUID, file io.Reader, options UserImportOptions) (Changes[User], error) {
	stores, err := loadStoreIndex(ctx, database.Queries, orgID)
	if err != nil {
		return Changes[User]{}, err
	}
	// A phone number is unique across organizations.
	users, err := database.ListUsers(ctx, nil)
	if err != nil {
		return Changes[User]{}, fmt.Errorf("list users: %w", err)
	}
	planner := userImportPlanner{
		orgID: orgID, phoneRegion: options.PhoneRegion, stores: stores, userByPhone: map[string]User{}, rowNumbers: rowNumberByKey{},
	}
	for _, user := range users {
		planner.userByPhone[user.Phone] = user
	}
	if err := spreadsheet.ReadRows(file, userColumns, planner.planRow); err != nil || options.IsDryRun {
		return planner.changes, err
	}
	return planner.changes, saveUsers(ctx, database, planner.changes, options.Passwords)
}

type userImportPlanner struct {
	orgID       uuid.UUID
	phoneRegion string
	stores      storeIndex
	userByPhone map[string]User
	rowNumbers  rowNumberByKey
	changes     Changes[User]
}

func (p *userImportPlanner) planRow(row spreadsheet.Row) error {
	user, err := applyUserInput(newUser(p.orgID), UserInput{
		Name:        new(row.Cells["name"]),
		Phone:       new(row.Cells["phone"]),
		Role:        new(row.Cells["role"]),
		Stores:      new(row.Cells["stores"]),
		PhoneRegion: p.phoneRegion,
	}, p.stores)
	if err := errors.Join(err, p.checkPhoneAvailable(user.Phone, row.Number)); err != nil {
		return err
	}

	switch existing, isExisting := p.userByPhone[user.Phone]; {
	case !isExisting:
		p.changes.Created = append(p.changes.Created, user)
	case user.DisplayName == existing.DisplayName && user.Role == existing.Role && hasSameStores(user, existing):
		p.changes.UnchangedCount++
	default:
		user.ID, user.Active = existing.ID, existing.Active
		p.changes.Updated = append(p.changes.Updated, Update[User]{Before: existing, After: user})
	}
	return nil
}

func (p *userImportPlanner) checkPhoneAvailable(phone string, rowNumber int) error {
	if phone == "" {
		return nil
	}
	if existing, isExisting := p.userByPhone[phone]; isExisting && existing.OrgID != p.orgID {
		return fmt.Errorf("phone %s belongs to a user of another organization", phone)
	}
	return p.rowNumbers.addKey("phone "+phone, rowNumber)
}

// hasSameStores ignores order. user.StoreIDs has no duplicates.
func hasSameStores(user, existing User) bool {
	isAdded := func(storeID uuid.UUID) bool { return !slices.Contains(existing.StoreIDs, storeID) }
	return len(user.StoreIDs) == len(existing.StoreIDs) && !slices.ContainsFunc(user.StoreIDs, isAdded)
}
