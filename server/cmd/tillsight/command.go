package main

import (
	"errors"
	"fmt"

	"github.com/caarlos0/env/v11"
	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"tillsight/internal/postgres"
)

// environment holds the process's variables, in the format of os.Environ.
type environment []string

type (
	commandHandler  = func(command *cobra.Command, args []string) error
	databaseHandler = func(command *cobra.Command, args []string, database *postgres.Database) error
)

func (e environment) getDatabaseURL() (string, error) {
	databaseURL := env.ToMap(e)["DATABASE_URL"]
	if databaseURL == "" {
		return "", errors.New("DATABASE_URL is not set; it has the form postgres://user:password@host:5432/database")
	}
	return databaseURL, nil
}

// withDatabase returns a handler that opens the database, checks that it is migrated, and calls handler.
func (e environment) withDatabase(handler databaseHandler) commandHandler {
	return func(command *cobra.Command, args []string) error {
		databaseURL, err := e.getDatabaseURL()
		if err != nil {
			return err
		}
		database, err := postgres.Open(command.Context(), databaseURL)
		if err != nil {
			return err
		}
		defer database.Close()
		if err := database.CheckSchema(command.Context()); err != nil {
			return err
		}
		return handler(command, args, database)
	}
}

// newCommandGroup returns a command that prints its help, and fails on an unknown subcommand.
func newCommandGroup(use, short string, subcommands ...*cobra.Command) *cobra.Command {
	group := &cobra.Command{
		Use:   use,
		Short: short,
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return command.Help() },
	}
	group.AddCommand(subcommands...)
	return group
}

// requireOneArgument differs from cobra.ExactArgs by naming the argument in its error.
func requireOneArgument(command *cobra.Command, args []string) error {
	if len(args) != 1 {
		return fmt.Errorf("expected 1 argument, received %d; usage: %s", len(args), command.UseLine())
	}
	return nil
}

func addOrgFlag(command *cobra.Command, orgID *uuid.UUID) {
	command.Flags().Func("org", "`ID` of the organization", func(text string) error {
		if orgID.UnmarshalText([]byte(text)) != nil {
			return errors.New("expected a UUID; see `tillsight organizations list`")
		}
		return nil
	})
	requireFlags(command, "org")
}

func requireFlags(command *cobra.Command, names ...string) {
	for _, name := range names {
		cobra.CheckErr(command.MarkFlagRequired(name))
		command.Flag(name).Usage += " (required)"
	}
}

// getChangedFlag returns nil if the command line omits the flag.
func getChangedFlag(command *cobra.Command, name string) *string {
	if !command.Flags().Changed(name) {
		return nil
	}
	return new(command.Flag(name).Value.String())
}
