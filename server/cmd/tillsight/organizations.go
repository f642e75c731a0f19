package main

import (
	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"tillsight/internal/postgres"
	"tillsight/internal/provisioning"
)

const recordsEmailUsage = "`ADDRESS` that is notified when an evidence link is created or revoked"

var organizationTable = recordTable[postgres.ListOrganizationsRow]{
	header: []string{"ID", "NAME", "RECORDS EMAIL"},
	formatRow: func(organization postgres.ListOrganizationsRow) []string {
		return []string{organization.ID.String(), organization.Name, organization.RecordsEmail}
	},
}

func newOrganizationsCommand(environment environment) *cobra.Command {
	return newCommandGroup("organizations", "Create, list and update organizations",
		newCreateOrganizationCommand(environment),
		newListOrganizationsCommand(environment),
		newUpdateOrganizationCommand(environment),
	)
}

func newCreateOrganizationCommand(environment environment) *cobra.Command {
	var name, recordsEmail string
	command := &cobra.Command{
		Use:     "create",
		Short:   "Create an organization and print its id",
		Example: `  tillsight organizations create --name "Prairie Fuel"`,
		Args:    cobra.NoArgs,
		RunE: environment.withDatabase(func(command *cobra.Command, _ []string, database *postgres.Database) error {
			orgID, err := provisioning.CreateOrganization(command.Context(), database, name, recordsEmail)
			if err != nil {
				return err
			}
			command.Println(orgID)
			return nil
		}),
	}
	command.Flags().StringVar(&name, "name", "", "`NAME` that the app shows")
	command.Flags().StringVar(&recordsEmail, "records-email", "", recordsEmailUsage)
	requireFlags(command, "name")
	return command
}

func newListOrganizationsCommand(environment environment) *cobra.Command {
	return &cobra.Command{
		Use:   "list",
		Short: "List the organizations",
		Args:  cobra.NoArgs,
		RunE: environment.withDatabase(func(command *cobra.Command, _ []string, database *postgres.Database) error {
			organizations, err := database.ListOrganizations(command.Context())
			if err != nil {
				return err
			}
			return organizationTable.printRecords(command, organizations...)
		}),
	}
}

func newUpdateOrganizationCommand(environment environment) *cobra.Command {
	var orgID uuid.UUID
	command := &cobra.Command{
		Use:     "update",
		Short:   "Change an organization's name or records email",
		Example: `  tillsight organizations update --org "$ORG_ID" --records-email records@example.com`,
		Args:    cobra.NoArgs,
		RunE: environment.withDatabase(func(command *cobra.Command, _ []string, database *postgres.Database) error {
			changes := provisioning.OrganizationChanges{
				Name:         getChangedFlag(command, "name"),
				RecordsEmail: getChangedFlag(command, "records-email"),
			}
			if err := provisioning.UpdateOrganization(command.Context(), database, orgID, changes); err != nil {
				return err
			}
			command.Println("Updated the organization.")
			return nil
		}),
	}
	addOrgFlag(command, &orgID)
	command.Flags().String("name", "", "`NAME` that the app shows")
	command.Flags().String("records-email", "", recordsEmailUsage+`; "" removes it`)
	command.MarkFlagsOneRequired("name", "records-email")
	return command
}
