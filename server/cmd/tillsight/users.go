package main

import (
	"cmp"
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"tillsight/internal/postgres"
	"tillsight/internal/provisioning"
)

const defaultPhoneRegion = "US"

func newUsersCommand(environment environment) *cobra.Command {
	return newCommandGroup("users", "Provision the accounts that sign in to the app",
		newCreateUserCommand(environment),
		newImportUsersCommand(environment),
		newListUsersCommand(environment),
		newUpdateUserCommand(environment),
		newDisableUserCommand(environment),
		newEnableUserCommand(environment),
		newResetPasswordCommand(environment),
	)
}

func newCreateUserCommand(environment environment) *cobra.Command {
	var orgID uuid.UUID
	var phoneRegion string
	var passwordOptions provisioning.PasswordOptions
	command := &cobra.Command{
		Use:   "create",
		Short: "Create a user and print their id",
		Example: `  tillsight users create --org "$ORG_ID" --phone +13125550100 --name "Dana Ruiz" \
    --role reviewer --stores 101,102 --password-stdin < password.txt`,
		Args: cobra.NoArgs,
		RunE: environment.withDatabase(func(command *cobra.Command, _ []string, database *postgres.Database) error {
			userID, err := provisioning.CreateUser(command.Context(), database, orgID, getUserInput(command, phoneRegion), passwordOptions)
			if err != nil {
				return err
			}
			command.Println(userID)
			printPasswordsNotice(command, passwordOptions)
			return nil
		}),
	}
	addOrgFlag(command, &orgID)
	addUserInputFlags(command)
	addPhoneRegionFlag(command, &phoneRegion)
	addPasswordFlags(command, &passwordOptions)
	requireFlags(command, "name", "phone", "role")
	return command
}

func newListUsersCommand(environment environment) *cobra.Command {
	var orgID uuid.UUID
	command := &cobra.Command{
		Use:   "list",
		Short: "List an organization's users",
		Args:  cobra.NoArgs,
		RunE: environment.withDatabase(func(command *cobra.Command, _ []string, database *postgres.Database) error {
			users, err := database.ListUsers(command.Context(), &orgID)
			if err != nil {
				return err
			}
			return printUsers(command, database, orgID, users...)
		}),
	}
	addOrgFlag(command, &orgID)
	return command
}

func addUserInputFlags(command *cobra.Command) {
	command.Flags().String("name", "", "display `NAME`")
	command.Flags().String("phone", "", "`PHONE` number that the user signs in with, such as +13125550100")
	command.Flags().String("role", "", "`ROLE`: reviewer (sees the assigned stores) or admin (sees every store)")
	command.Flags().StringArray("stores", nil, "a reviewer's complete `LIST` of store codes, names or ids, separated by commas")
}

func getUserInput(command *cobra.Command, phoneRegion string) provisioning.UserInput {
	input := provisioning.UserInput{
		Name:        getChangedFlag(command, "name"),
		Phone:       getChangedFlag(command, "phone"),
		Role:        getChangedFlag(command, "role"),
		PhoneRegion: phoneRegion,
	}
	if storeLists, _ := command.Flags().GetStringArray("stores"); command.Flags().Changed("stores") {
		input.Stores = new(strings.Join(storeLists, "\n"))
	}
	return input
}

func addPhoneRegionFlag(command *cobra.Command, phoneRegion *string) {
	*phoneRegion = defaultPhoneRegion
	usage := "two-letter `COUNTRY` of phone numbers that have no country code (default " + defaultPhoneRegion + ")"
	command.Flags().Func("phone-region", usage, func(text string) (err error) {
		*phoneRegion, err = provisioning.ParsePhoneRegion(text)
		return err
	})
}

func printUsers(command *cobra.Command, database *postgres.Database, orgID uuid.UUID, users ...provisioning.User) error {
	table, err := loadUserTable(command.Context(), database, orgID)
	if err != nil {
		return err
	}
	return table.printRecords(command, users...)
}

func loadUserTable(ctx context.Context, database *postgres.Database, orgID uuid.UUID) (recordTable[provisioning.User], error) {
	stores, err := provisioning.ListStores(ctx, database.Queries, orgID)
	return recordTable[provisioning.User]{
		header: []string{"PHONE", "NAME", "ROLE", "STATUS", "STORES"},
		formatRow: func(user provisioning.User) []string {
			status := "active"
			if !user.Active {
				status = "disabled"
			}
			return []string{user.Phone, user.DisplayName, user.Role, status, formatUserStores(user, stores)}
		},
	}, err
}

func formatUserStores(user provisioning.User, stores []provisioning.Store) string {
	if user.Role == provisioning.RoleAdmin {
		return "(all)"
	}
	var labels []string
	for _, store := range stores {
		if slices.Contains(user.StoreIDs, store.ID) {
			labels = append(labels, cmp.Or(store.Code, store.Name))
		}
	}
	return cmp.Or(strings.Join(labels, ", "), "(none)")
}
