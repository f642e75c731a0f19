package main

import (
	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"tillsight/internal/postgres"
	"tillsight/internal/provisioning"
)

var storeTable = recordTable[provisioning.Store]{
	header: []string{"CODE", "NAME", "TIMEZONE", "ID"},
	formatRow: func(store provisioning.Store) []string {
		storeID := store.ID.String()
		if store.ID == uuid.Nil {
			storeID = "(new)"
		}
		return []string{store.Code, store.Name, store.Timezone, storeID}
	},
}

func newStoresCommand(environment environment) *cobra.Command {
	return newCommandGroup("stores", "Create, import and list stores",
		newCreateStoreCommand(environment),
		newImportStoresCommand(environment),
		newListStoresCommand(environment),
	)
}

func newCreateStoreCommand(environment environment) *cobra.Command {
	var orgID uuid.UUID
	var input provisioning.StoreInput
	command := &cobra.Command{
		Use:     "create",
		Short:   "Create a store and print its id",
		Example: `  tillsight stores create --org "$ORG_ID" --code 101 --name "Elm Street" --timezone America/Chicago`,
		Args:    cobra.NoArgs,
		RunE: environment.withDatabase(func(command *cobra.Command, _ []string, database *postgres.Database) error {
			storeID, err := provisioning.CreateStore(command.Context(), database, orgID, input)
			if err != nil {
				return err
			}
			command.Println(storeID)
			return nil
		}),
	}
	addOrgFlag(command, &orgID)
	command.Flags().StringVar(&input.Name, "name", "", "`NAME` that the app shows")
	command.Flags().StringVar(&input.Timezone, "timezone", "", "IANA time `ZONE`, such as America/Chicago")
	command.Flags().StringVar(&input.Code, "code", "", "store number or other short `CODE`, unique in the organization")
	command.Flags().StringVar(&input.ID, "id", "", "`UUID` that the store platform already uses for this store")
	requireFlags(command, "name", "timezone")
	return command
}

func newListStoresCommand(environment environment) *cobra.Command {
	var orgID uuid.UUID
	command := &cobra.Command{
		Use:   "list",
		Short: "List an organization's stores",
		Args:  cobra.NoArgs,
		RunE: environment.withDatabase(func(command *cobra.Command, _ []string, database *postgres.Database) error {
			stores, err := provisioning.ListStores(command.Context(), database.Queries, orgID)
			if err != nil {
				return err
			}
			return storeTable.printRecords(command, stores...)
		}),
	}
	addOrgFlag(command, &orgID)
	return command
}
