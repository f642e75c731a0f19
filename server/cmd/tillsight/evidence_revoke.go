package main

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"tillsight/internal/evidence"
	"tillsight/internal/postgres"
	"tillsight/internal/provisioning"
)

func newRevokeEvidenceCommand(environment environment) *cobra.Command {
	var filter creatorFilter
	command := &cobra.Command{
		Use:     "revoke {PACKAGE_ID | --user PHONE}",
		Short:   "Revoke one link, or every active link of a user",
		Long:    "Revoke one link, or every active link of a user.\n\nThe archives are kept. Downloaded copies can't be recalled.",
		Example: "  tillsight evidence revoke --user +13125550142",
		Args: func(command *cobra.Command, args []string) error {
			if hasUser := command.Flags().Changed("user"); len(args) > 1 || hasUser == (len(args) == 1) {
				return errors.New("pass either one PACKAGE_ID or --user")
			}
			return nil
		},
		RunE: environment.withDatabase(func(command *cobra.Command, args []string, database *postgres.Database) error {
			packageIDs, err := selectActivePackageIDs(command.Context(), database, args, filter)
			if err != nil {
				return err
			}
			actor := evidence.Actor{UserAgent: command.CommandPath()}
			for _, packageID := range packageIDs {
				if err := evidence.RevokePackage(command.Context(), database, packageID, actor, time.Now()); err != nil {
					return fmt.Errorf("revoke evidence package %s: %w", packageID, err)
				}
			}
			command.Printf("%d revoked.\n", len(packageIDs))
			return nil
		}),
	}
	filter.addFlags(command)
	return command
}

// selectActivePackageIDs chooses from the package in args or, if args is empty, from the packages of the filter's user.
func selectActivePackageIDs(ctx context.Context, database *postgres.Database, args []string, filter creatorFilter) ([]uuid.UUID, error) {
	if len(args) == 1 {
		row, err := findEvidencePackage(ctx, database, args[0])
		if err != nil || evidence.ComputeStatus(row.Status, row.ExpiresAt, time.Now()) != evidence.StatusActive {
			return nil, err
		}
		return []uuid.UUID{row.ID}, nil
	}
	user, err := provisioning.FindUser(ctx, database, filter.user, filter.phoneRegion)
	if err != nil {
		return nil, err
	}
	rows, err := database.ListOrganizationEvidencePackages(ctx,
		postgres.ListOrganizationEvidencePackagesParams{OrgID: user.OrgID, CreatedBy: &user.ID})
	var packageIDs []uuid.UUID
	for _, row := range rows {
		if evidence.ComputeStatus(row.Status, row.ExpiresAt, time.Now()) == evidence.StatusActive {
			packageIDs = append(packageIDs, row.ID)
		}
	}
	return packageIDs, err
}
