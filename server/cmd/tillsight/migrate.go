package main

import (
	"github.com/spf13/cobra"

	"tillsight/internal/postgres"
)

func newMigrateCommand(environment environment) *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Create or upgrade the database schema",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			databaseURL, err := environment.getDatabaseURL()
			if err != nil {
				return err
			}
			if err := postgres.Migrate(databaseURL); err != nil {
				return err
			}
			command.Println("The schema is up to date.")
			return nil
		},
	}
}
