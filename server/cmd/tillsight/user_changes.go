package main

import (
	"github.com/spf13/cobra"

	"tillsight/internal/postgres"
	"tillsight/internal/provisioning"
)

// userTarget is the existing user that a command acts on.
type userTarget struct {
	database    *postgres.Database
	user        provisioning.User
	phoneRegion string
}

// newUserCommand returns a command whose one argument is a user's phone number or id.
func newUserCommand(environment environment, name, short string, handler func(*cobra.Command, userTarget) error) *cobra.Command {
	var phoneRegion string
	command := &cobra.Command{
		Use:     name + " PHONE_OR_ID",
		Short:   short,
		Example: "  tillsight users " + name + " +13125550100",
		Args:    requireOneArgument,
		RunE: environment.withDatabase(func(command *cobra.Command, args []string, database *postgres.Database) error {
			user, err := provisioning.FindUser(command.Context(), database, args[0], phoneRegion)
			if err != nil {
				return err
			}
			return handler(command, userTarget{database: database, user: user, phoneRegion: phoneRegion})
		}),
	}
	addPhoneRegionFlag(command, &phoneRegion)
	return command
}

func newUpdateUserCommand(environment environment) *cobra.Command {
	command := newUserCommand(environment, "update", "Change a user's name, phone number, role or stores",
		func(command *cobra.Command, target userTarget) error {
			user, err := provisioning.UpdateUser(command.Context(), target.database, target.user, getUserInput(command, target.phoneRegion))
			if err != nil {
				return err
			}
			return printUsers(command, target.database, user.OrgID, user)
		})
	command.Example += " --stores 101,102,205"
	addUserInputFlags(command)
	command.MarkFlagsOneRequired("name", "phone", "role", "stores")
	return command
}

func newDisableUserCommand(environment environment) *cobra.Command {
	return newUserCommand(environment, "disable", "Refuse a user's sign-in, and end their sessions and pushes",
		func(command *cobra.Command, target userTarget) error {
			if err := provisioning.SetUserActive(command.Context(), target.database, target.user, false); err != nil {
				return err
			}
			command.Printf("Disabled %s. Their evidence links still work; see `tillsight evidence revoke --help`.\n", target.user.DisplayName)
			return nil
		})
}

func newEnableUserCommand(environment environment) *cobra.Command {
	return newUserCommand(environment, "enable", "Let a disabled user sign in again, with the same password",
		func(command *cobra.Command, target userTarget) error {
			if err := provisioning.SetUserActive(command.Context(), target.database, target.user, true); err != nil {
				return err
			}
			command.Printf("Enabled %s.\n", target.user.DisplayName)
			return nil
		})
}

func newResetPasswordCommand(environment environment) *cobra.Command {
	var passwordOptions provisioning.PasswordOptions
	command := newUserCommand(environment, "reset-password", "Give a user a new password, and end their sessions and pushes",
		func(command *cobra.Command, target userTarget) error {
			if err := provisioning.ResetPassword(command.Context(), target.database, target.user, passwordOptions); err != nil {
				return err
			}
			command.Printf("Reset the password of %s, who is now signed out on every device.\n", target.user.DisplayName)
			printPasswordsNotice(command, passwordOptions)
			return nil
		})
	addPasswordFlags(command, &passwordOptions)
	return command
}
