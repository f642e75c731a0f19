package main

import (
	"bufio"
	"fmt"
	"strings"
	"time"

	"github.com/spf13/cobra"

	"tillsight/internal/provisioning"
)

// addPasswordFlags fills options before command runs. No flag takes a password, because arguments are visible to other processes.
func addPasswordFlags(command *cobra.Command, options *provisioning.PasswordOptions) {
	isPasswordOnStdin := command.Flags().Bool("password-stdin", false,
		"read the password from the first line of standard input instead of generating one")
	addPasswordsOutputFlag(command, &options.OutputPath)
	command.MarkFlagsMutuallyExclusive("password-stdin", "passwords-output")
	command.PreRunE = func(command *cobra.Command, _ []string) error {
		if !*isPasswordOnStdin {
			return nil
		}
		scanner := bufio.NewScanner(command.InOrStdin())
		if !scanner.Scan() && scanner.Err() != nil {
			return fmt.Errorf("read password from standard input: %w", scanner.Err())
		}
		options.Password = new(strings.TrimPrefix(scanner.Text(), "\ufeff"))
		return nil
	}
}

func addPasswordsOutputFlag(command *cobra.Command, outputPath *string) {
	defaultPath := "passwords-" + time.Now().UTC().Format("20060102-150405.000") + ".csv"
	command.Flags().StringVar(outputPath, "passwords-output", defaultPath, "new `FILE` for generated passwords, readable only by its owner")
	command.Flag("passwords-output").DefValue = "passwords-TIMESTAMP.csv"
}

func printPasswordsNotice(command *cobra.Command, options provisioning.PasswordOptions) {
	if options.Password == nil {
		command.PrintErrf("Generated passwords are in %s. Delete the file once they are handed out.\n", options.OutputPath)
	}
}
