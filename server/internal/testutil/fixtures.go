package testutil

import (
	"fmt"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"tillsight/internal/postgres"
)

// Fixtures inserts rows with plain SQL. Each Create method takes functions that override its default values.
type Fixtures struct {
	Database *postgres.Database
	Clock    *Clock
	// OrgID is the default organization of stores and users.
	OrgID    uuid.UUID
	sequence atomic.Int64
}

// Store is a row of stores, with its one register.
type Store struct {
	ID         uuid.UUID
	OrgID      uuid.UUID
	Name       string
	Timezone   string
	Code       *string
	RegisterID uuid.UUID
}

// User is a row of user_profiles, with its password.
type User struct {
	ID          string
	OrgID       uuid.UUID
	Phone       string
	Password    string
	DisplayName string
	Role        string
	StoreIDs    []uuid.UUID
	Active      bool
}

// NewFixtures creates the default organization in database.
func NewFixtures(t testing.TB, database *postgres.Database) *Fixtures {
	t.Helper()
	fixtures := &Fixtures{Database: database, Clock: NewClock()}
	fixtures.OrgID = fixtures.CreateOrganization(t, "Prairie Fuel")
	return fixtures
}

// Exec runs a statement that must succeed.
func (f *Fixtures) Exec(t testing.TB, statement string, arguments ...any) {
	t.Helper()
	_, err := f.Database.Pool.Exec(t.Context(), statement, arguments...)
	require.NoError(t, err)
}

// CountRows counts the rows of source, which is a table name and an optional WHERE clause.
func (f *Fixtures) CountRows(t testing.TB, source string, arguments ...any) int {
	t.Helper()
	var rowCount int
	require.NoError(t, f.Database.Pool.QueryRow(t.Context(), "SELECT count(*) FROM "+source, arguments...).Scan(&rowCount))
	return rowCount
}

// CreateOrganization returns the id of a new organization.
func (f *Fixtures) CreateOrganization(t testing.TB, name string) uuid.UUID {
	t.Helper()
	id := uuid.New()
	f.Exec(t, "INSERT INTO organizations (id, name) VALUES ($1, $2)", id, name)
	return id
}

// CreateStore creates a store in America/Chicago, with a register labelled "Register 1".
func (f *Fixtures) CreateStore(t testing.TB, overrides ...func(*Store)) Store {
	t.Helper()
	store := applyOverrides(Store{
		ID:         uuid.New(),
		OrgID:      f.OrgID,
		Name:       fmt.Sprintf("Store %03d", f.sequence.Add(1)),
		Timezone:   "America/Chicago",
		RegisterID: uuid.New(),
	}, overrides)
	f.Exec(t, "INSERT INTO stores (id, org_id, name, timezone, code) VALUES ($1, $2, $3, $4, $5)",
		store.ID, store.OrgID, store.Name, store.Timezone, store.Code)
	f.Exec(t, "INSERT INTO registers (id, store_id, label) VALUES ($1, $2, 'Register 1')", store.RegisterID, store.ID)
	return store
}

// CreateUser creates an active reviewer with no stores.
func (f *Fixtures) CreateUser(t testing.TB, overrides ...func(*User)) User {
	t.Helper()
	userNumber := f.sequence.Add(1)
	user := applyOverrides(User{
		ID:          uuid.NewString(),
		OrgID:       f.OrgID,
		Phone:       fmt.Sprintf("+1312555%04d", userNumber),
		Password:    "correct horse battery",
		DisplayName: fmt.Sprintf("Reviewer %d", userNumber),
		Role:        "reviewer",
		StoreIDs:    []uuid.UUID{},
		Active:      true,
	}, overrides)
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(user.Password), bcrypt.MinCost)
	require.NoError(t, err)
	f.Exec(t, `INSERT INTO user_profiles (id, org_id, phone, display_name, role, store_ids, active, password_hash)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
		user.ID, user.OrgID, user.Phone, user.DisplayName, user.Role, user.StoreIDs, user.Active, string(passwordHash))
	return user
}

// CreateReviewer creates a reviewer who is assigned to stores.
func (f *Fixtures) CreateReviewer(t testing.TB, stores ...Store) User {
	t.Helper()
	return f.CreateUser(t, func(user *User) {
		for _, store := range stores {
			user.OrgID = store.OrgID
			user.StoreIDs = append(user.StoreIDs, store.ID)
		}
	})
}

func applyOverrides[T any](value T, overrides []func(*T)) T {
	for _, override := range overrides {
		override(&value)
	}
	return value
}
