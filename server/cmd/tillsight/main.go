// Command tillsight runs the Tillsight server, migrates its database, and administers its accounts.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"github.com/redis/go-redis/v9/logging"
	"github.com/spf13/cobra"
)

func main() {
	ctx, stopSignalHandling := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// A second signal ends the process at once.
	context.AfterFunc(ctx, stopSignalHandling)

	// go-redis would write plain-text lines into the JSON log. The job runner logs the same errors.
	logging.Disable()

	root := newRootCommand(os.Environ())
	root.SetOut(os.Stdout)
	if err := root.ExecuteContext(ctx); err != nil {
		fmt.Fprintln(os.Stderr, "tillsight:", err)
		os.Exit(1)
	}
}

func newRootCommand(environment environment) *cobra.Command {
	root := &cobra.Command{
		Use:           "tillsight",
		Long:          "Run and administer the Tillsight server.\n\nEvery command connects to the PostgreSQL database at DATABASE_URL.",
		SilenceErrors: true,
		SilenceUsage:  true,
	}
	root.AddCommand(
		newServeCommand(environment),
		newMigrateCommand(environment),
		newOrganizationsCommand(environment),
		newStoresCommand(environment),
		newUsersCommand(environment),
		newEvidenceCommand(environment),
	)
	return root
}
