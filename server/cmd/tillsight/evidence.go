package main

import (
	"context"
	"errors"
	"fmt"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/spf13/cobra"

	"tillsight/internal/evidence"
	"tillsight/internal/postgres"
	"tillsight/internal/provisioning"
	"tillsight/internal/storetime"
)

var evidenceTable = recordTable[postgres.ListOrganizationEvidencePackagesRow]{
	header: []string{"TITLE", "STORE", "CREATOR", "STATUS", "CREATED", "EXPIRES", "OPENS", "DOWNLOADED", "ID"},
	formatRow: func(row postgres.ListOrganizationEvidencePackagesRow) []string {
		formatDate := func(instant *time.Time) string {
			if instant == nil {
				return "never"
			}
			return storetime.Convert(*instant, row.Timezone).Format(time.DateOnly)
		}
		return []string{
			// Quoting escapes any terminal control characters in a reviewer's text.
			strconv.Quote(row.Title), row.StoreName, row.CreatorName, evidence.ComputeStatus(row.Status, row.ExpiresAt, time.Now()),
			formatDate(&row.CreatedAt), formatDate(&row.ExpiresAt),
			strconv.Itoa(int(row.OpenCount)), formatDate(row.LastDownloadedAt), row.ID.String(),
		}
	},
}

func newEvidenceCommand(environment environment) *cobra.Command {
	return newCommandGroup("evidence", "List, revoke and export evidence packages, including those of disabled users",
		newListEvidenceCommand(environment),
		newRevokeEvidenceCommand(environment),
		newExportEvidenceCommand(environment),
	)
}

// creatorFilter holds the flags that narrow a command to one user's packages.
type creatorFilter struct {
	user        string
	phoneRegion string
}

func (f *creatorFilter) addFlags(command *cobra.Command) {
	command.Flags().StringVar(&f.user, "user", "", "`PHONE` or id of the user who created the packages")
	addPhoneRegionFlag(command, &f.phoneRegion)
}

func newListEvidenceCommand(environment environment) *cobra.Command {
	var params postgres.ListOrganizationEvidencePackagesParams
	var filter creatorFilter
	command := &cobra.Command{
		Use:   "list",
		Short: "List an organization's packages, newest first, without their links",
		Args:  cobra.NoArgs,
		RunE: environment.withDatabase(func(command *cobra.Command, _ []string, database *postgres.Database) error {
			if err := provisioning.CheckOrganization(command.Context(), database.Queries, params.OrgID); err != nil {
				return err
			}
			if command.Flags().Changed("user") {
				user, err := provisioning.FindUser(command.Context(), database, filter.user, filter.phoneRegion)
				if err != nil {
					return err
				}
				params.CreatedBy = &user.ID
			}
			rows, err := database.ListOrganizationEvidencePackages(command.Context(), params)
			if err != nil {
				return err
			}
			return evidenceTable.printRecords(command, rows...)
		}),
	}
	addOrgFlag(command, &params.OrgID)
	filter.addFlags(command)
	return command
}

func findEvidencePackage(ctx context.Context, database *postgres.Database, reference string) (postgres.EvidencePackage, error) {
	packageID, err := uuid.Parse(reference)
	if err != nil {
		return postgres.EvidencePackage{}, fmt.Errorf("PACKAGE_ID %q is not a UUID; see `tillsight evidence list`", reference)
	}
	row, err := database.GetEvidencePackage(ctx, packageID)
	if errors.Is(err, pgx.ErrNoRows) {
		return row, fmt.Errorf("no evidence package has the id %s; see `tillsight evidence list`", packageID)
	}
	return row, err
}
