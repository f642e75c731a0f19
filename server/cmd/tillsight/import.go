package main

import (
	"fmt"
	"io"
	"os"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"tillsight/internal/postgres"
	"tillsight/internal/provisioning"
)

const progressIntervalPasswordCount = 50

type importFlags struct {
	orgID    uuid.UUID
	isDryRun bool
}

func (f *importFlags) addFlags(command *cobra.Command) {
	addOrgFlag(command, &f.orgID)
	command.Flags().BoolVar(&f.isDryRun, "dry-run", false, "show the changes without writing them")
}

func newImportStoresCommand(environment environment) *cobra.Command {
	var flags importFlags
	command := &cobra.Command{
		Use:   "import FILE",
		Short: "Create or update stores from a CSV file",
		Long: `Create or update stores from a CSV file with the columns name and timezone, and optionally code and id.

A row matches an existing store by id, else by code, else by name. Stores that the file omits are kept.
If any row is invalid, every error is listed and nothing is written.`,
		Example: `  tillsight stores import stores.csv --org "$ORG_ID" --dry-run`,
		Args:    requireOneArgument,
		RunE: environment.withDatabase(func(command *cobra.Command, args []string, database *postgres.Database) error {
			changes, err := importFile(args[0], func(file io.Reader) (provisioning.Changes[provisioning.Store], error) {
				return provisioning.ImportStores(command.Context(), database, flags.orgID, file, flags.isDryRun)
			})
			if err != nil {
				return err
			}
			return storeTable.printChanges(command, changes, flags.isDryRun)
		}),
	}
	flags.addFlags(command)
	return command
}

func newImportUsersCommand(environment environment) *cobra.Command {
	var flags importFlags
	var options provisioning.UserImportOptions
	command := &cobra.Command{
		Use:   "import FILE",
		Short: "Create or update users from a CSV file",
		Long: `Create or update users from a CSV file with the columns name, phone, role and stores.

role is reviewer or admin. stores lists store codes, names or ids, separated by commas or semicolons.
A row matches an existing user by phone number, and that user keeps their password. Each new user gets
a generated password. Users that the file omits are kept.
If any row is invalid, every error is listed and nothing is written.`,
		Example: `  tillsight users import users.csv --org "$ORG_ID" --passwords-output passwords.csv`,
		Args:    requireOneArgument,
		RunE: environment.withDatabase(func(command *cobra.Command, args []string, database *postgres.Database) error {
			table, err := loadUserTable(command.Context(), database, flags.orgID)
			if err != nil {
				return err
			}
			options.IsDryRun = flags.isDryRun
			options.Passwords.ReportProgress = func(hashedCount, totalCount int) {
				if hashedCount%progressIntervalPasswordCount == 0 || hashedCount == totalCount {
					command.PrintErrf("Hashed %d of %d passwords.\n", hashedCount, totalCount)
				}
			}
			changes, err := importFile(args[0], func(file io.Reader) (provisioning.Changes[provisioning.User], error) {
				return provisioning.ImportUsers(command.Context(), database, flags.orgID, file, options)
			})
			if err != nil {
				return err
			}
			if len(changes.Created) > 0 && !flags.isDryRun {
				defer printPasswordsNotice(command, options.Passwords)
			}
			return table.printChanges(command, changes, flags.isDryRun)
		}),
	}
	flags.addFlags(command)
	addPhoneRegionFlag(command, &options.PhoneRegion)
	addPasswordsOutputFlag(command, &options.Passwords.OutputPath)
	return command
}

func importFile[Result any](path string, importRows func(io.Reader) (Result, error)) (result Result, err error) {
	file, err := os.Open(path)
	if err != nil {
		return result, err
	}
	defer file.Close()
	if result, err = importRows(file); err != nil {
		return result, fmt.Errorf("nothing was imported from %s:\n%w", path, err)
	}
	return result, nil
}
