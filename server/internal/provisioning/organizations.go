// Package provisioning creates and changes organizations, stores and user accounts, singly or from a CSV file.
package provisioning

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"tillsight/internal/postgres"
)

// OrganizationChanges holds the fields to change. A nil field keeps its value, and an empty RecordsEmail removes it.
type OrganizationChanges struct {
	Name         *string
	RecordsEmail *string
}

// CreateOrganization returns the id of a new organization. recordsEmail may be empty.
func CreateOrganization(ctx context.Context, database *postgres.Database, name, recordsEmail string) (uuid.UUID, error) {
	name, nameErr := parseText("name", name)
	recordsEmail, emailErr := parseRecordsEmail(recordsEmail)
	if err := errors.Join(nameErr, emailErr); err != nil {
		return uuid.Nil, err
	}
	return database.InsertOrganization(ctx, postgres.InsertOrganizationParams{Name: name, RecordsEmail: recordsEmail})
}

// UpdateOrganization applies changes to an organization.
func UpdateOrganization(ctx context.Context, database *postgres.Database, orgID uuid.UUID, changes OrganizationChanges) error {
	params := postgres.UpdateOrganizationParams{ID: orgID}
	if changes.Name != nil {
		name, err := parseText("name", *changes.Name)
		if err != nil {
			return err
		}
		params.Name = &name
	}
	if changes.RecordsEmail != nil {
		recordsEmail, err := parseRecordsEmail(*changes.RecordsEmail)
		if err != nil {
			return err
		}
		params.RecordsEmail = &recordsEmail
	}
	if err := CheckOrganization(ctx, database.Queries, orgID); err != nil {
		return err
	}
	return database.UpdateOrganization(ctx, params)
}

// CheckOrganization fails if the organization does not exist. Inside a transaction, its row lock also serializes imports.
func CheckOrganization(ctx context.Context, queries *postgres.Queries, orgID uuid.UUID) error {
	rowCount, err := queries.LockOrganization(ctx, orgID)
	if err != nil {
		return fmt.Errorf("read organization %s: %w", orgID, err)
	}
	if rowCount == 0 {
		return fmt.Errorf("no organization has id %s; see `tillsight organizations list`", orgID)
	}
	return nil
}
