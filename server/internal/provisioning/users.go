package provisioning

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"tillsight/internal/postgres"
)

// User is a row of user_profiles.
type User = postgres.UserProfile

// UserInput holds a user's fields as typed. A nil field keeps its value.
type UserInput struct {
	Name  *string
	Phone *string
	Role  *string
	// Stores lists store codes, names or ids. It is ignored for an admin, who sees every store.
	Stores *string
	// PhoneRegion is the region of a Phone without a country code.
	PhoneRegion string
}

// FindUser returns the user whose phone number or id is reference.
func FindUser(ctx context.Context, database *postgres.Database, reference, phoneRegion string) (User, error) {
	// A reference that is no phone number can still be an id.
	phone, _ := ParsePhone(reference, phoneRegion)
	user, err := database.FindUser(ctx, postgres.FindUserParams{ID: reference, Phone: phone})
	if errors.Is(err, pgx.ErrNoRows) {
		return user, fmt.Errorf("no user has the phone number or id %q; see `tillsight users list`", reference)
	}
	return user, err
}

// CreateUser returns the id of a new user. Name, Phone and Role of input must not be nil.
func CreateUser(ctx context.Context, database *postgres.Database, orgID uuid.UUID, input UserInput, options PasswordOptions) (string, error) {
	stores, err := loadStoreIndex(ctx, database.Queries, orgID)
	if err != nil {
		return "", err
	}
	user, err := applyUserInput(newUser(orgID), input, stores)
	if err != nil {
		return "", err
	}
	return user.ID, saveUsers(ctx, database, Changes[User]{Created: []User{user}}, options)
}

// UpdateUser changes the fields of user that input sets. The change applies on the user's next request.
func UpdateUser(ctx context.Context, database *postgres.Database, user User, input UserInput) (User, error) {
	stores, err := loadStoreIndex(ctx, database.Queries, user.OrgID)
	if err != nil {
		return user, err
	}
	if user, err = applyUserInput(user, input, stores); err != nil {
		return user, err
	}
	if user.Role == RoleAdmin && input.Role == nil && input.Stores != nil {
		return user, fmt.Errorf("user %s is an admin and sees every store; add --role reviewer to limit them", user.Phone)
	}
	return user, updateUser(ctx, database.Queries, user)
}

func newUser(orgID uuid.UUID) User {
	return User{ID: uuid.NewString(), OrgID: orgID, StoreIDs: []uuid.UUID{}, Active: true}
}

// applyUserInput returns user with the fields that input sets, and the errors of all fields together.
func applyUserInput(user User, input UserInput, stores storeIndex) (User, error) {
	var nameErr, phoneErr, roleErr, storesErr error
	if input.Name != nil {
		user.DisplayName, nameErr = parseText("name", *input.Name)
	}
	if input.Phone != nil {
		user.Phone, phoneErr = ParsePhone(*input.Phone, input.PhoneRegion)
	}
	if input.Role != nil {
		user.Role, roleErr = parseRole(*input.Role)
	}
	if user.Role == RoleAdmin {
		user.StoreIDs = []uuid.UUID{}
	} else if input.Stores != nil {
		user.StoreIDs, storesErr = stores.resolveStoreIDs(*input.Stores)
	}
	return user, errors.Join(nameErr, phoneErr, roleErr, storesErr)
}

// saveUsers writes changes in one transaction, with a new password for each created user.
func saveUsers(ctx context.Context, database *postgres.Database, changes Changes[User], options PasswordOptions) error {
	return assignPasswords(ctx, database, changes.Created, options, func(queries *postgres.Queries, passwordHashes []string) error {
		for _, update := range changes.Updated {
			if err := updateUser(ctx, queries, update.After); err != nil {
				return err
			}
		}
		for index, user := range changes.Created {
			user.PasswordHash = passwordHashes[index]
			if err := queries.InsertUser(ctx, postgres.InsertUserParams(user)); err != nil {
				return wrapUserWriteError(err, user)
			}
		}
		return nil
	})
}

func updateUser(ctx context.Context, queries *postgres.Queries, user User) error {
	err := queries.UpdateUser(ctx, postgres.UpdateUserParams{
		ID: user.ID, Phone: user.Phone, DisplayName: user.DisplayName, Role: user.Role, StoreIDs: user.StoreIDs,
	})
	if err != nil {
		return wrapUserWriteError(err, user)
	}
	return nil
}

func wrapUserWriteError(err error, user User) error {
	serverError, isServerError := errors.AsType[*pgconn.PgError](err)
	if isServerError && serverError.ConstraintName == "user_profiles_phone_key" {
		return fmt.Errorf("phone %s already belongs to another user", user.Phone)
	}
	return fmt.Errorf("save user %s: %w", user.Phone, err)
}
